import { createContext, type Dispatch } from 'react';
import { useRequiredContext } from '../../contexts/useRequiredContext';
import type { ReadyTrack } from '../../models/Track';
import type {
  TrackDraft,
  TrackDraftAction,
} from '../../reducers/trackDraftReducer';
import type { Scrubber } from './Scrubber';

interface Editor {
  /** The saved track. `draft.values` has the values on screen. */
  track: ReadyTrack;
  draft: TrackDraft;
  dispatch: Dispatch<TrackDraftAction>;
  scrubber: Scrubber;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  return useRequiredContext(EditorContext, 'EditorContext');
}
