import { useState } from 'react';
import styled from 'styled-components/native';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatDuration } from '../../../formatting/values';
import type { Mark } from '../../../models/Mark';
import { canDeleteMark } from '../../../reducers/trackDraftReducer';
import { TOUCH_TARGET_SIZE } from '../../../theme/layout';
import { useEditor } from '../EditorContext';
import { MarkDialog } from './MarkDialog';

const FIRST_MARK_LABEL = 'MIX starts here';

const SeekButton = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 8px;
`;

/** The badge wraps below a long name. */
const NameGroup = styled.View`
  flex: 1;
  flex-flow: row wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 8px;
`;

const ActionButton = styled(Touchable)`
  width: ${TOUCH_TARGET_SIZE}px;
  align-items: center;
  justify-content: center;
`;

interface MarkRowProps {
  mark: Mark;
  isFirst: boolean;
  /** True while the playhead is between this mark and the next one in the track. */
  isCurrent: boolean;
}

export function MarkRow({ mark, isFirst, isCurrent }: MarkRowProps) {
  const { draft, dispatch, scrubber } = useEditor();
  const [isEditing, setIsEditing] = useState(false);
  const { id: markId, name, positionMs } = mark;
  const timeText = formatDuration(positionMs);

  return (
    <>
      <SeekButton
        aria-label={`Go to ${name}, ${timeText}${isFirst ? `, ${FIRST_MARK_LABEL}` : ''}`}
        onPress={() => scrubber.seek(positionMs)}
      >
        <NameGroup>
          <Text color={isCurrent ? 'accent' : 'text'} numberOfLines={1}>
            {name}
          </Text>
          {isFirst && <Badge label={FIRST_MARK_LABEL} />}
        </NameGroup>
        <Text variant="caption" color="textSecondary">
          {timeText}
        </Text>
      </SeekButton>
      <ActionButton
        aria-label={`Edit ${name}`}
        onPress={() => setIsEditing(true)}
      >
        <Icon name="pencil-outline" size={22} color="textSecondary" />
      </ActionButton>
      <ActionButton
        aria-label={`Delete ${name}`}
        disabled={!canDeleteMark(draft.values.marks)}
        onPress={() => dispatch({ type: 'deleteMark', markId })}
      >
        <Icon name="trash-can-outline" size={22} color="textSecondary" />
      </ActionButton>
      {isEditing && (
        <MarkDialog
          title="Edit mark"
          mark={mark}
          onSubmit={fields => dispatch({ type: 'updateMark', markId, fields })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
