import type { TrackSection } from '../../components/tracks/TrackList';
import { formatCount } from '../../formatting/values';
import type { DeckId } from '../../models/deck';
import type { Track } from '../../models/Track';
import {
  suggestTracks,
  type MatchTarget,
  type Suggestion,
} from '../../services/library/suggestTracks';

function describeTempo({ tempoPct, tempoRatio }: Suggestion): string {
  const differencePct = Math.round(Math.abs(tempoPct));
  if (tempoRatio === 1) {
    return differencePct === 0
      ? 'Same tempo'
      : `Tempo within ${differencePct}%`;
  }
  const relation = tempoRatio < 1 ? 'Half time' : 'Double time';
  return differencePct === 0
    ? relation
    : `${relation} within ${differencePct}%`;
}

function describeSuggestion(suggestion: Suggestion): string {
  const keyRelation = suggestion.isSameKey ? 'Same key' : 'Compatible key';
  return `${describeTempo(suggestion)} · ${keyRelation}`;
}

/** Puts the tracks that fit `target` first. `notes` holds the reason for each, by track id. */
export function getDeckLoadSections(
  tracks: readonly Track[],
  target: MatchTarget | null,
  targetDeckId: DeckId,
): { sections: TrackSection[]; notes: Map<string, string> } {
  const suggestions = target ? suggestTracks(tracks, target) : [];
  const notes = new Map(
    suggestions.map(suggestion => [
      suggestion.track.id,
      describeSuggestion(suggestion),
    ]),
  );
  const otherTracks = tracks.filter(track => !notes.has(track.id));
  const sections = [
    {
      key: 'suggestions',
      title: `Fits deck ${targetDeckId}`,
      data: suggestions.map(({ track }) => track),
    },
    {
      key: 'others',
      title: formatCount(
        otherTracks.length,
        notes.size > 0 ? 'other track' : 'track',
      ),
      data: otherTracks,
    },
  ];
  return { sections, notes };
}
