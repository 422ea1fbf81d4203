import type { Instrument } from '../instruments/instruments.js';
import { STEPS_PER_BAR } from '../timing.js';
import { isRoleActive } from './arrangement.js';
import type { CompositionContext } from './context.js';
import type { Section } from './form.js';
import { getTimeScale } from './Harmony.js';
import {
  createMotif,
  invertMotif,
  resolveMotif,
  stretchMotif,
  transposeMotif,
  type Motif,
} from './motif.js';
import { realizeMotif } from './realizeMotif.js';
import type { Note } from './score.js';

const LEAD_CENTER_PITCH = 73;
const MOTIF_BAR_COUNT = 2;
const VELOCITY_OUTSIDE_DROP = 0.68;

export function composeLeadNotes(
  context: CompositionContext,
  { registerSemitones = 0 }: Instrument,
): Note[] {
  const { spec, bars, harmony } = context;
  const random = context.random.fork('lead');
  const [call, contrast] = random
    .shuffleItems(spec.genre.leadRhythms)
    .map(rhythm => createMotif(rhythm, random));
  const timeScale = getTimeScale(spec.bpm);
  const barsPerMotif = MOTIF_BAR_COUNT * timeScale;
  return bars
    .filter(
      bar =>
        isRoleActive('lead', bar) && bar.indexInSection % barsPerMotif === 0,
    )
    .flatMap(({ section, indexInSection, startStep }) => {
      const motifs = developMotif(call, contrast, section);
      const motif = motifs[(indexInSection / barsPerMotif) % motifs.length];
      const notes = realizeMotif(
        stretchMotif(motif, timeScale),
        startStep,
        LEAD_CENTER_PITCH + registerSemitones,
        harmony,
      );
      const gain = section.type === 'drop' ? 1 : VELOCITY_OUTSIDE_DROP;
      return notes.map(note => ({ ...note, velocity: note.velocity * gain }));
    });
}

/** Returns the sequence of variations that a section plays. A verse or build previews only the call's first bar. */
function developMotif(call: Motif, contrast: Motif, section: Section): Motif[] {
  const response = resolveMotif(call);
  if (section.type === 'verse' || section.type === 'build') {
    const fragment = call.filter(note => note.startStep < STEPS_PER_BAR);
    return [fragment, transposeMotif(fragment, 1)];
  }
  if (section.type === 'breakdown') return [invertMotif(call), response];
  const statement = [call, response, call, resolveMotif(contrast)];
  const variation = [
    call,
    transposeMotif(call, 1),
    transposeMotif(contrast, 1),
    response,
  ];
  return section.repeatIndex === 0
    ? [...statement, ...variation]
    : [...variation, ...statement];
}
