import { z } from 'zod';
import {
  zGenerationParams,
  zGenerationPrompt,
} from '../../api/generated/zod.gen';
import { validateWithSchema } from '../../components/form/validateWithSchema';

export const formSchema = zGenerationParams.extend({
  prompt: z.string().trim().pipe(zGenerationPrompt),
});

export type FormValues = z.infer<typeof formSchema>;

export const DEFAULT_VALUES: FormValues = {
  prompt: '',
  bpm: 124,
  key: '8A',
  lengthSec: 120,
  isVocal: true,
};

/** Zod types a limit as nullable, because a schema need not have one. */
function createRange(min: number | null, max: number | null) {
  if (min === null || max === null) {
    throw new RangeError(
      `The schema must set min and max, got ${min} and ${max}`,
    );
  }
  return { min, max };
}

const { bpm, lengthSec } = zGenerationParams.shape;

export const BPM_RANGE = createRange(bpm.minValue, bpm.maxValue);
export const LENGTH_RANGE_SEC = createRange(
  lengthSec.minValue,
  lengthSec.maxValue,
);
export const PROMPT_LENGTH_RANGE = createRange(
  zGenerationPrompt.minLength,
  zGenerationPrompt.maxLength,
);

export const validateForm = validateWithSchema<FormValues>(formSchema, {
  prompt: `Describe the track in ${PROMPT_LENGTH_RANGE.min} to ${PROMPT_LENGTH_RANGE.max} characters.`,
});

/** Counts code points without the surrounding whitespace, as `formSchema` does. */
export function countPromptCharacters(prompt: string): number {
  return Array.from(prompt.trim()).length;
}
