import isEqual from 'fast-deep-equal';
import { zTrackBpm } from '../api/generated/zod.gen';
import { BEATS_PER_BAR, getBeatLengthMs } from '../models/beatGrid';
import { MAX_MARK_COUNT, type Mark } from '../models/Mark';
import type { TrackEdits } from '../models/Track';

/** The unsaved state of Track Prep. */
export interface TrackDraft {
  initialValues: TrackEdits;
  values: TrackEdits;
  /** The downbeat that the user chose. A tempo change keeps it on the grid. */
  anchorMs: number | null;
}

export type MarkFields = Pick<Mark, 'name' | 'positionMs'>;

type TrackDetails = Pick<TrackEdits, 'title' | 'key' | 'isVocal'>;

export type TrackDraftAction =
  | { type: 'setDetails'; details: Partial<TrackDetails> }
  | { type: 'setBpm'; bpm: number }
  | { type: 'setDownbeat'; positionMs: number }
  | { type: 'nudgeGrid'; deltaMs: number }
  | { type: 'resetGrid' }
  | { type: 'addMark'; mark: Mark }
  | { type: 'updateMark'; markId: string; fields: Partial<MarkFields> }
  | { type: 'reorderMark'; markId: string; index: number }
  | { type: 'deleteMark'; markId: string };

export function createTrackDraft(track: TrackEdits): TrackDraft {
  const { title, bpm, key, gridOffsetMs, isVocal, marks } = track;
  const values = { title, bpm, key, gridOffsetMs, isVocal, marks };
  return { initialValues: values, values, anchorMs: null };
}

/** Saving only these fields keeps what another phone changed in the others meanwhile. */
export function getChangedValues(draft: TrackDraft): Partial<TrackEdits> {
  const initialValues: Record<string, unknown> = draft.initialValues;
  return Object.fromEntries(
    Object.entries(draft.values).filter(
      ([fieldName, value]) => !isEqual(value, initialValues[fieldName]),
    ),
  );
}

export function hasGridChanged({ values, initialValues }: TrackDraft): boolean {
  return (
    values.bpm !== initialValues.bpm ||
    values.gridOffsetMs !== initialValues.gridOffsetMs
  );
}

export function isValidBpm(bpm: number): boolean {
  return zTrackBpm.safeParse(bpm).success;
}

export function canAddMark(marks: readonly Mark[]): boolean {
  return marks.length < MAX_MARK_COUNT;
}

export function canDeleteMark(marks: readonly Mark[]): boolean {
  return marks.length > 1;
}

/** Moves the mark with `markId` to `index` and renumbers `order`. */
export function reorderMarks(
  marks: readonly Mark[],
  markId: string,
  index: number,
): Mark[] {
  const reorderedMarks = marks.filter(mark => mark.id !== markId);
  reorderedMarks.splice(index, 0, ...marks.filter(mark => mark.id === markId));
  return reorderedMarks.map((mark, order) => ({ ...mark, order }));
}

function updateValues(
  draft: TrackDraft,
  values: Partial<TrackEdits>,
): TrackDraft {
  return { ...draft, values: { ...draft.values, ...values } };
}

function alignGridToAnchor(draft: TrackDraft): TrackDraft {
  if (draft.anchorMs === null) return draft;
  const barLengthMs = BEATS_PER_BAR * getBeatLengthMs(draft.values.bpm);
  // Half a millisecond keeps a rounding error from moving the first downbeat by a whole bar.
  const gridOffsetMs = Math.floor((draft.anchorMs + 0.5) % barLengthMs);
  return updateValues(draft, { gridOffsetMs });
}

function nudgeGrid(draft: TrackDraft, deltaMs: number): TrackDraft {
  const anchorMs = draft.anchorMs === null ? null : draft.anchorMs + deltaMs;
  const gridOffsetMs = draft.values.gridOffsetMs + deltaMs;
  return updateValues({ ...draft, anchorMs }, { gridOffsetMs });
}

function resetGrid(draft: TrackDraft): TrackDraft {
  const { bpm, gridOffsetMs } = draft.initialValues;
  return updateValues({ ...draft, anchorMs: null }, { bpm, gridOffsetMs });
}

/** Ignores an action that would exceed the limits of the tempo or the mark count. */
export function trackDraftReducer(
  draft: TrackDraft,
  action: TrackDraftAction,
): TrackDraft {
  const { marks } = draft.values;
  switch (action.type) {
    case 'setDetails':
      return updateValues(draft, action.details);
    case 'setBpm':
      if (!isValidBpm(action.bpm)) return draft;
      return alignGridToAnchor(updateValues(draft, { bpm: action.bpm }));
    case 'setDownbeat':
      return alignGridToAnchor({ ...draft, anchorMs: action.positionMs });
    case 'nudgeGrid':
      return nudgeGrid(draft, action.deltaMs);
    case 'resetGrid':
      return resetGrid(draft);
    case 'addMark':
      if (!canAddMark(marks)) return draft;
      return updateValues(draft, { marks: [...marks, action.mark] });
    case 'updateMark':
      return updateValues(draft, {
        marks: marks.map(mark =>
          mark.id === action.markId ? { ...mark, ...action.fields } : mark,
        ),
      });
    case 'reorderMark':
      return updateValues(draft, {
        marks: reorderMarks(marks, action.markId, action.index),
      });
    case 'deleteMark':
      if (!canDeleteMark(marks)) return draft;
      return updateValues(draft, {
        marks: marks.filter(mark => mark.id !== action.markId),
      });
  }
}
