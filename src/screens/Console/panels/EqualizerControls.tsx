import styled from 'styled-components/native';
import {
  EQ_BANDS,
  EQ_RANGE_DB,
  type EqBand,
} from '../../../audio/mixer/Equalizer';
import { Knob } from '../../../components/Knob';
import { formatSigned } from '../../../formatting/values';
import { useChannelState, useEngine } from '../../../hooks/audio/useEngine';
import { Fill, Row, TOUCH_TARGET_SIZE } from '../../../theme/layout';
import { useConsole } from '../ConsoleContext';
import { ConsoleText } from '../controls/ConsoleText';
import { Pad } from '../controls/Pad';
import { PadRow } from '../controls/PadGrid';
import { getDeckColor, type DeckProps } from '../deckStyles';
import { formatFilterPosition } from '../formatControlValues';

const GAIN_RANGE = {
  min: -EQ_RANGE_DB,
  max: EQ_RANGE_DB,
  defaultValue: 0,
  step: 1,
  detent: 0.5,
};
const FILTER_RANGE = {
  min: -1,
  max: 1,
  defaultValue: 0,
  step: 0.1,
  detent: 0.05,
};
const KNOB_SIZE = 46;

const KnobFrame = styled(Fill)`
  align-items: center;
  justify-content: center;
`;

const KillPadFrame = styled.View`
  height: ${TOUCH_TARGET_SIZE}px;
`;

const FilterCaption = styled(KillPadFrame)`
  justify-content: center;
`;

const FilterSection = styled.View`
  align-items: center;
`;

function BandColumn({ deckId, band }: DeckProps & { band: EqBand }) {
  const channel = useEngine().mixer.channels[deckId];
  const gainDb = useChannelState(deckId, state => state.eqGainsDb[band]);
  const isKilled = useChannelState(deckId, state => state.eqKills[band]);
  return (
    <Fill>
      <KnobFrame>
        <Knob
          label={`Deck ${deckId} ${band} EQ`}
          size={KNOB_SIZE}
          color={getDeckColor(deckId)}
          range={GAIN_RANGE}
          value={gainDb}
          formatValue={value => `${formatSigned(value)} dB`}
          onChange={value => channel.setEqGainDb(band, value)}
        />
      </KnobFrame>
      <KillPadFrame>
        <Pad
          label={`Deck ${deckId} ${band} kill`}
          text={`${band.toUpperCase()}\nKILL`}
          textVariant="smallLabel"
          color="error"
          isOn={isKilled}
          onPress={() => channel.toggleEqKill(band)}
        />
      </KillPadFrame>
    </Fill>
  );
}

function FilterKnob({ deckId }: DeckProps) {
  const channel = useEngine().mixer.channels[deckId];
  const position = useChannelState(deckId, state => state.filterPosition);
  return (
    <Knob
      label={`Deck ${deckId} filter`}
      size={KNOB_SIZE}
      color={getDeckColor(deckId)}
      range={FILTER_RANGE}
      value={position}
      formatValue={formatFilterPosition}
      onChange={value => channel.setFilterPosition(value)}
    />
  );
}

function FilterLabel({ text }: { text: string }) {
  return (
    <ConsoleText
      variant="smallLabel"
      color="textSecondary"
      align="center"
      numberOfLines={2}
      aria-hidden
    >
      {text}
    </ConsoleText>
  );
}

/** The filter is beside the bands on a tablet and below them on a phone. */
export function EqualizerControls({ deckId }: DeckProps) {
  const { isExpanded } = useConsole().layout;
  const bandColumns = EQ_BANDS.map(band => (
    <BandColumn key={band} deckId={deckId} band={band} />
  ));

  if (isExpanded) {
    return (
      <PadRow>
        {bandColumns}
        <Fill>
          <KnobFrame>
            <FilterKnob deckId={deckId} />
          </KnobFrame>
          <FilterCaption>
            <FilterLabel text={'FILTER\nLOW · HIGH'} />
          </FilterCaption>
        </Fill>
      </PadRow>
    );
  }
  return (
    <Fill>
      <PadRow>{bandColumns}</PadRow>
      <FilterSection>
        <Row>
          <FilterLabel text={'LOW\nPASS'} />
          <FilterKnob deckId={deckId} />
          <FilterLabel text={'HIGH\nPASS'} />
        </Row>
        <ConsoleText variant="smallLabel" aria-hidden>
          FILTER
        </ConsoleText>
      </FilterSection>
    </Fill>
  );
}
