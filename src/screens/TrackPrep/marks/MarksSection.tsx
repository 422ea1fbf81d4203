import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { MAX_FONT_SCALE } from '../../../components/Text';
import { useSampledState } from '../../../hooks/audio/useSampledState';
import { MAX_MARK_COUNT, type Mark } from '../../../models/Mark';
import { reorderMarks } from '../../../reducers/trackDraftReducer';
import { Panel } from '../../../theme/layout';
import { useEditor } from '../EditorContext';
import { MarkRow } from './MarkRow';
import { SortableRow } from './SortableRow';

const BASE_ROW_HEIGHT = 50;

/** Returns the id of the last mark at or before `positionMs`, or an empty string. */
function findCurrentMarkId(marks: readonly Mark[], positionMs: number): string {
  const passedMarks = marks
    .filter(mark => mark.positionMs <= Math.round(positionMs))
    .sort((first, second) => second.positionMs - first.positionMs);
  return passedMarks[0]?.id ?? '';
}

function MarkList() {
  const { draft, dispatch, scrubber } = useEditor();
  const { marks } = draft.values;
  const { fontScale } = useWindowDimensions();
  const rowHeight = Math.round(
    BASE_ROW_HEIGHT * clamp(fontScale, 1, MAX_FONT_SCALE),
  );
  const currentMarkId = useSampledState(() =>
    findCurrentMarkId(marks, scrubber.getPositionMs()),
  );
  // Reordering the views would cancel the gesture, so a drag changes only their offsets until it ends.
  const [previewMarks, setPreviewMarks] = useState<Mark[] | null>(null);

  function moveMark(markId: string, index: number) {
    setPreviewMarks(null);
    if (marks[index].id !== markId)
      dispatch({ type: 'reorderMark', markId, index });
  }

  return (
    <Panel
      role="list"
      aria-label="Marks"
      style={{ height: marks.length * rowHeight }}
    >
      {marks.map(mark => {
        const index = (previewMarks ?? marks).findIndex(
          ({ id }) => id === mark.id,
        );
        return (
          <SortableRow
            key={mark.id}
            label={`Order of ${mark.name}`}
            index={index}
            rowCount={marks.length}
            height={rowHeight}
            onDragOver={nextIndex =>
              setPreviewMarks(reorderMarks(marks, mark.id, nextIndex))
            }
            onDrop={nextIndex => moveMark(mark.id, nextIndex)}
          >
            <MarkRow
              mark={mark}
              isFirst={index === 0}
              isCurrent={mark.id === currentMarkId}
            />
          </SortableRow>
        );
      })}
    </Panel>
  );
}

export function MarksSection() {
  const markCount = useEditor().draft.values.marks.length;
  return (
    <Section title="Marks" detail={`${markCount} of ${MAX_MARK_COUNT}`}>
      {markCount > 0 ? (
        <MarkList />
      ) : (
        <Panel $padding={4}>
          <ListRow
            icon="flag-outline"
            title="No marks yet"
            detail="Scroll to the drop and tap Add mark. MIX starts a track at its first mark."
          />
        </Panel>
      )}
    </Section>
  );
}
