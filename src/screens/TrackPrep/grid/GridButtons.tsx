import styled from 'styled-components/native';
import { BUTTON_VARIANTS, ButtonFrame } from '../../../components/Button';
import { Text } from '../../../components/Text';
import type { TouchableProps } from '../../../components/Touchable';
import { usePlatform } from '../../../contexts/AppServicesContext';
import { usePressRepeat } from '../../../hooks/usePressRepeat';
import {
  isValidBpm,
  type TrackDraftAction,
} from '../../../reducers/trackDraftReducer';
import { Row, TOUCH_TARGET_SIZE } from '../../../theme/layout';
import { useEditor } from '../EditorContext';

const NUDGE_MS = 10;

/** A longer label gets a wider button, and the row wraps when large text does not fit. */
const Frame = styled(ButtonFrame)`
  flex-grow: 1;
  min-width: ${TOUCH_TARGET_SIZE}px;
  padding: 0px 3px;
  min-height: ${TOUCH_TARGET_SIZE}px;
`;

const ButtonRow = styled(Row)`
  flex-wrap: wrap;
`;

const Label = styled(Text)`
  font-size: 14px;
`;

function GridButton({
  text,
  ...touchableProps
}: TouchableProps & { text: string }) {
  return (
    <Frame {...touchableProps} $colors={BUTTON_VARIANTS.neutral}>
      <Label variant="heading">{text}</Label>
    </Frame>
  );
}

export function GridButtons() {
  const { draft, dispatch, scrubber } = useEditor();
  const { device } = usePlatform();
  const { bpm } = draft.values;

  function editGrid(action: TrackDraftAction) {
    device.playHaptic('selection');
    dispatch(action);
  }

  function getTempoProps(nextBpm: number): TouchableProps {
    return {
      disabled: !isValidBpm(nextBpm),
      onPress: () => editGrid({ type: 'setBpm', bpm: nextBpm }),
    };
  }

  const earlierProps = usePressRepeat(() =>
    editGrid({ type: 'nudgeGrid', deltaMs: -NUDGE_MS }),
  );
  const laterProps = usePressRepeat(() =>
    editGrid({ type: 'nudgeGrid', deltaMs: NUDGE_MS }),
  );

  return (
    <ButtonRow $gap={6}>
      <GridButton
        text={`−${NUDGE_MS} ms`}
        aria-label={`Move grid ${NUDGE_MS} ms earlier`}
        {...earlierProps}
      />
      <GridButton
        text={`+${NUDGE_MS} ms`}
        aria-label={`Move grid ${NUDGE_MS} ms later`}
        {...laterProps}
      />
      <GridButton text="½" aria-label="Halve BPM" {...getTempoProps(bpm / 2)} />
      <GridButton
        text="×2"
        aria-label="Double BPM"
        {...getTempoProps(bpm * 2)}
      />
      <GridButton
        text="Beat 1"
        aria-label="Set Beat 1 at the playhead"
        onPress={() =>
          editGrid({
            type: 'setDownbeat',
            positionMs: scrubber.getPositionMs(),
          })
        }
      />
    </ButtonRow>
  );
}
