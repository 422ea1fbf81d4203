import { mergeTrack } from '../../../src/services/library/mergeTrack';

export const GENERATION_PROMPT = 'Warm piano house for a rooftop';
export const GENERATION_PARAMS = {
  bpm: 128,
  key: '8A',
  lengthSec: 90,
  isVocal: true,
};

export function createServerTrack(fields = {}) {
  return {
    id: 'song',
    ownerId: null,
    source: 'imported',
    status: 'ready',
    title: 'Song',
    artist: null,
    genre: null,
    durationMs: 20_000,
    bpm: 120,
    key: '8A',
    isVocal: true,
    gridOffsetMs: 0,
    isGridConfident: true,
    stemLevels: { vocal: 1, drums: 0.5, bass: 0.25, melody: 0.75 },
    marks: [],
    artUri: null,
    labelColor: '#336699',
    pairId: null,
    locked: false,
    editedAt: null,
    createdAt: '2025-01-01T00:00:00.000Z',
    ...fields,
  };
}

/** Returns a local record. */
export function createTrack(fields = {}) {
  return { ...mergeTrack(createServerTrack(), undefined), ...fields };
}

export function createJob(fields = {}) {
  return {
    id: 'job',
    type: 'separate',
    trackId: 'song',
    status: 'queued',
    stage: null,
    progress: 0,
    creditCost: 0,
    error: null,
    prompt: null,
    params: null,
    createdAt: '2025-01-01T00:00:00.000Z',
    isLocal: false,
    fileName: null,
    ...fields,
  };
}
