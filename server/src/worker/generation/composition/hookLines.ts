import type { VocalSpec } from '../trackSpec.js';
import { getHook } from '../vocals/lyrics/lyrics.js';
import { VOICES } from '../vocals/voices.js';
import type { CompositionContext } from './context.js';
import type { Section } from './form.js';
import {
  findNearestPitch,
  getTimeScale,
  OCTAVE_SEMITONES,
  type Harmony,
} from './Harmony.js';
import {
  createMotif,
  resolveMotif,
  stretchMotif,
  type Motif,
} from './motif.js';
import { realizeMotif } from './realizeMotif.js';
import type { Note, VocalLayer, VocalLine } from './score.js';
import { HOOK_RHYTHMS, TAG_RHYTHMS } from './vocalRhythms.js';

type PhraseName = 'call' | 'response' | 'tag' | 'closingTag';

/** The phrase that starts in each bar of a drop. The lead instrument fills the bars after the lone tag. */
// prettier-ignore
const DROP_PHRASES: readonly (PhraseName | null)[] = [
  'call', null, 'response', null, 'call', null, 'tag', 'closingTag',
  'tag', null, null, null, 'call', null, 'response', null,
];
const BREAKDOWN_PHRASES: readonly (PhraseName | null)[] = [
  null,
  null,
  'tag',
  'closingTag',
];

const BREAKDOWN_GAIN_DB = -4.5;

/** A harmony takes the chord tone nearest to this interval from the melody. */
const HARMONY_SEMITONES: Partial<Record<VocalLayer, number>> = {
  highHarmony: 4,
  lowHarmony: -5,
};

/** Composes the sung hook of the drops and the breakdown, with its doubles and harmonies. */
export function composeHookLines(
  context: CompositionContext,
  vocal: VocalSpec,
): VocalLine[] {
  const { spec, bars, harmony } = context;
  const phrases = createPhrases(context, vocal);
  const timeScale = getTimeScale(spec.bpm);
  return bars.flatMap(({ section, indexInSection, startStep }) => {
    const name = getPhraseName(section, indexInSection / timeScale);
    if (!name) return [];
    const { text, motif } = phrases[name];
    const melody = realizeMotif(
      stretchMotif(motif, timeScale),
      startStep,
      VOICES[vocal.voice].hookPitch,
      harmony,
    );
    return listLayers(section, name).map(layer => ({
      text,
      delivery: 'sung' as const,
      layer,
      gainDb: section.type === 'breakdown' ? BREAKDOWN_GAIN_DB : 0,
      notes: melody.map(note => harmonizeNote(note, layer, harmony)),
    }));
  });
}

function createPhrases(
  context: CompositionContext,
  vocal: VocalSpec,
): Record<PhraseName, { text: string; motif: Motif }> {
  const random = context.random.fork('hook');
  const { couplet, tag } = getHook(vocal);
  const callMotif = createMotif(random.pickItem(HOOK_RHYTHMS), random);
  const tagMotif = createMotif(random.pickItem(TAG_RHYTHMS), random);
  return {
    call: { text: couplet[0], motif: callMotif },
    response: { text: couplet[1], motif: resolveMotif(callMotif) },
    tag: { text: tag, motif: tagMotif },
    closingTag: { text: tag, motif: resolveMotif(tagMotif) },
  };
}

function getPhraseName(
  { type }: Section,
  slotIndex: number,
): PhraseName | null {
  if (!Number.isInteger(slotIndex) || (type !== 'drop' && type !== 'breakdown'))
    return null;
  const names = type === 'drop' ? DROP_PHRASES : BREAKDOWN_PHRASES;
  return names[slotIndex % names.length];
}

/** The first drop harmonizes only its answers. A repeated drop has every layer. */
function listLayers(section: Section, name: PhraseName): VocalLayer[] {
  if (section.type === 'breakdown')
    return ['lead', 'highHarmony', 'lowHarmony'];
  const doubledLead: VocalLayer[] = ['lead', 'leftDouble', 'rightDouble'];
  if (section.repeatIndex > 0)
    return [...doubledLead, 'highHarmony', 'lowHarmony'];
  return name === 'call' ? doubledLead : [...doubledLead, 'highHarmony'];
}

function harmonizeNote(note: Note, layer: VocalLayer, harmony: Harmony): Note {
  const semitones = HARMONY_SEMITONES[layer];
  if (semitones === undefined) return note;
  const otherPitchClasses = harmony
    .getStablePitchClasses(harmony.getNoteDegree(note))
    .filter(pitchClass => pitchClass !== note.pitch % OCTAVE_SEMITONES);
  return {
    ...note,
    pitch: findNearestPitch(otherPitchClasses, note.pitch + semitones),
  };
}
