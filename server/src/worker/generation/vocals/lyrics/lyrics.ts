import type { Random } from '../../random.js';
import type { Theme } from '../../style/style.js';
import type { VocalSpec } from '../../trackSpec.js';
import { AMBITION_LYRICS } from './ambition.js';
import { COMMON_VERSES } from './commonVerses.js';
import { DANCE_LYRICS } from './dance.js';
import { DARKNESS_LYRICS } from './darkness.js';
import { FREEDOM_LYRICS } from './freedom.js';
import { HEARTBREAK_LYRICS } from './heartbreak.js';
import { HOME_LYRICS } from './home.js';
import { LOVE_LYRICS } from './love.js';
import { NIGHT_LYRICS } from './night.js';
import { OCEAN_LYRICS } from './ocean.js';
import { RAIN_LYRICS } from './rain.js';
import { SPACE_LYRICS } from './space.js';
import { SUMMER_LYRICS } from './summer.js';
import type { Hook, ThemeLyrics } from './themeLyrics.js';

export const LYRICS: Record<Theme, ThemeLyrics> = {
  love: LOVE_LYRICS,
  heartbreak: HEARTBREAK_LYRICS,
  night: NIGHT_LYRICS,
  dance: DANCE_LYRICS,
  summer: SUMMER_LYRICS,
  ambition: AMBITION_LYRICS,
  freedom: FREEDOM_LYRICS,
  space: SPACE_LYRICS,
  rain: RAIN_LYRICS,
  ocean: OCEAN_LYRICS,
  home: HOME_LYRICS,
  darkness: DARKNESS_LYRICS,
};

export function getHook({ theme, hookIndex }: VocalSpec): Hook {
  return LYRICS[theme].hooks[hookIndex];
}

/** Returns the lines of the theme's couplets in random order, followed by the common ones. */
export function listVerseLines(
  { theme, delivery }: VocalSpec,
  random: Random,
): string[] {
  return [LYRICS[theme].verses, COMMON_VERSES].flatMap(verses =>
    random.shuffleItems(verses[delivery]).flat(),
  );
}
