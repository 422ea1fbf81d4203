import styled from 'styled-components/native';
import { Fader } from '../../../components/Fader';
import { formatPercent } from '../../../formatting/values';
import { useEngine } from '../../../hooks/audio/useEngine';
import { STEM_NAMES } from '../../../models/stems';
import { Fill } from '../../../theme/layout';
import { STEM_PAD_HEIGHT } from '../consoleLayout';
import { LevelMeter } from '../controls/LevelMeter';
import { PadRow } from '../controls/PadGrid';
import type { DeckProps } from '../deckStyles';
import { StemPad } from './StemPad';

const GAIN_RANGE = { min: 0, max: 1, defaultValue: 1, step: 0.1 };

const Strip = styled(Fill)`
  padding-top: 2px;
`;

const PadFrame = styled.View`
  height: ${STEM_PAD_HEIGHT}px;
`;

export function StemControls({ deckId }: DeckProps) {
  const channel = useEngine().mixer.channels[deckId];
  return (
    <PadRow>
      {STEM_NAMES.map(stem => (
        <Strip key={stem}>
          <Fader
            label={`Deck ${deckId} ${stem} level`}
            orientation="vertical"
            range={GAIN_RANGE}
            getValue={() => channel.getStemGain(stem)}
            formatValue={formatPercent}
            onChange={gain => channel.setStemGain(stem, gain)}
          >
            <LevelMeter
              width={6}
              color={stem}
              getLevel={() => channel.getStemLevel(stem)}
            />
          </Fader>
          <PadFrame>
            <StemPad deckId={deckId} stem={stem} />
          </PadFrame>
        </Strip>
      ))}
    </PadRow>
  );
}
