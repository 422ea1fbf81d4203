import { setImmediate } from 'node:timers/promises';
import { mapStems } from '../../models/stems.js';
import type { StemPcm } from '../pcm.js';
import type { Score } from './composition/score.js';
import { createNoteRenderer } from './instruments/createNoteRenderer.js';
import { SoundFontPlayer } from './instruments/SoundFontPlayer.js';
import { CHANNELS } from './mixing/channels.js';
import type { Clip } from './mixing/clip.js';
import { mixStems } from './mixing/mixStems.js';
import { renderPartClips } from './mixing/renderPartClips.js';
import { Random } from './random.js';
import { convertBarsToFrames } from './timing.js';
import type { TrackSpec } from './trackSpec.js';
import { renderVocalClips } from './vocals/renderVocalClips.js';
import { VOICES } from './vocals/voices.js';

/** The shares of the work that are done after the vocals and after the instruments. */
const VOCAL_PROGRESS = 0.2;
const CLIP_PROGRESS = 0.45;

/** Yields a score's four mastered stems in consecutive blocks. `onProgress` receives values from 0 to 1. */
export async function* renderStems(
  spec: TrackSpec,
  score: Score,
  onProgress?: (progress: number) => void,
): AsyncGenerator<StemPcm> {
  const vocalClips = spec.vocal
    ? await renderVocalClips(
        score.vocalLines,
        VOICES[spec.vocal.voice],
        spec.bpm,
        new Random(spec.seed).fork('voice'),
      )
    : [];
  onProgress?.(VOCAL_PROGRESS);
  const clips = {
    ...(await renderInstrumentClips(spec, score)),
    vocal: vocalClips,
  };
  const totalFrameCount = convertBarsToFrames(spec.barCount, spec.bpm);
  let frameCount = 0;
  for (const stems of mixStems({ spec, score, clips })) {
    yield stems;
    frameCount += stems.drums[0].length;
    onProgress?.(
      CLIP_PROGRESS + ((1 - CLIP_PROGRESS) * frameCount) / totalFrameCount,
    );
    // Mixing is synchronous; this lets the event loop deliver progress and collect finished encoders.
    await setImmediate();
  }
}

async function renderInstrumentClips(spec: TrackSpec, { parts }: Score) {
  const soundFont = await SoundFontPlayer.load();
  const renderers = await Promise.all(
    parts.map(part => createNoteRenderer(part, spec, soundFont)),
  );

  return mapStems((stem): Clip[] =>
    parts.flatMap((part, index) =>
      CHANNELS[part.role].stem === stem
        ? renderPartClips(part, renderers[index], spec)
        : [],
    ),
  );
}
