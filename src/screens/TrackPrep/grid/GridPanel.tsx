import { useState } from 'react';
import styled from 'styled-components/native';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatSigned } from '../../../formatting/values';
import { hasGridChanged } from '../../../reducers/trackDraftReducer';
import { Panel, Row, TOUCH_TARGET_SIZE } from '../../../theme/layout';
import { KeyDialog } from '../details/KeyDialog';
import { useEditor } from '../EditorContext';
import { GridButtons } from './GridButtons';
import { TempoDialog } from './TempoDialog';

const Frame = styled(Panel)`
  padding: 0px 12px 12px;
`;

const Heading = styled(Row)`
  flex: 1;
`;

const InlineButton = styled(Touchable)`
  min-width: ${TOUCH_TARGET_SIZE}px;
  min-height: ${TOUCH_TARGET_SIZE}px;
  flex-direction: row;
  align-items: center;
  justify-content: flex-end;
  gap: 4px;
`;

function ResetButton() {
  const { draft, dispatch } = useEditor();
  const shiftMs = draft.values.gridOffsetMs - draft.initialValues.gridOffsetMs;
  const shiftText = `${formatSigned(shiftMs)} ms`;
  return (
    <InlineButton
      aria-label={
        shiftMs === 0 ? 'Reset grid' : `Reset grid, moved ${shiftText}`
      }
      onPress={() => dispatch({ type: 'resetGrid' })}
    >
      <Icon name="restore" size={18} color="accent" />
      <Text variant="caption" color="accent">
        {shiftMs === 0 ? 'Reset' : shiftText}
      </Text>
    </InlineButton>
  );
}

export function GridPanel() {
  const { draft } = useEditor();
  const { bpm, key } = draft.values;
  const [dialogName, setDialogName] = useState<'tempo' | 'key' | null>(null);
  const closeDialog = () => setDialogName(null);
  const tempoText = `${bpm.toFixed(2)} BPM`;

  return (
    <Frame role="group" aria-label="Beat grid">
      <Row $gap={0}>
        <Heading>
          {hasGridChanged(draft) ? (
            <ResetButton />
          ) : (
            <Text variant="label" color="textSecondary" role="heading">
              Beat grid
            </Text>
          )}
        </Heading>
        <InlineButton
          aria-label={`Edit tempo, ${tempoText}`}
          onPress={() => setDialogName('tempo')}
        >
          <Text variant="number">{tempoText}</Text>
          <Icon name="pencil-outline" size={18} color="textSecondary" />
        </InlineButton>
        <InlineButton
          aria-label={`Edit key, ${key}`}
          onPress={() => setDialogName('key')}
        >
          <Badge label={key} />
        </InlineButton>
      </Row>
      <GridButtons />
      {dialogName === 'tempo' && <TempoDialog onClose={closeDialog} />}
      {dialogName === 'key' && <KeyDialog onClose={closeDialog} />}
    </Frame>
  );
}
