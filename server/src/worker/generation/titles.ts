import type { Random } from './random.js';
import type { Theme } from './style/style.js';

const TITLE_WORDS: Record<Theme, { modifiers: string[]; nouns: string[] }> = {
  love: {
    modifiers: ['Honey', 'Velvet', 'Tender', 'Secret', 'Golden', 'Slow'],
    nouns: [
      'Promise',
      'Letters',
      'Embrace',
      'Devotion',
      'Whisper',
      'Valentine',
    ],
  },
  heartbreak: {
    modifiers: ['Unsent', 'Faded', 'Empty', 'Last', 'Paper', 'Hollow'],
    nouns: ['Letters', 'Goodbye', 'Photograph', 'Apology', 'Rooms', 'Echo'],
  },
  night: {
    modifiers: ['Neon', 'Midnight', 'Sleepless', 'Amber', 'Late', 'Electric'],
    nouns: ['Avenue', 'Taxi', 'Skyline', 'Underpass', 'Rooftops', 'Signals'],
  },
  dance: {
    modifiers: ['Mirror', 'Strobe', 'Basement', 'Loose', 'Saturday', 'Chrome'],
    nouns: ['Shuffle', 'Floor', 'Fever', 'Motion', 'Ritual', 'Bounce'],
  },
  summer: {
    modifiers: ['Barefoot', 'Citrus', 'Golden', 'Endless', 'Tangerine', 'Hazy'],
    nouns: ['Heatwave', 'Terrace', 'July', 'Daylight', 'Postcard', 'Siesta'],
  },
  ambition: {
    modifiers: ['Overtime', 'Iron', 'Uphill', 'Platinum', 'Early', 'Heavy'],
    nouns: ['Ledger', 'Crown', 'Ladder', 'Payday', 'Blueprint', 'Summit'],
  },
  freedom: {
    modifiers: ['Open', 'Desert', 'Runaway', 'Northern', 'Wild', 'Distant'],
    nouns: ['Highway', 'Horizon', 'Compass', 'Miles', 'Tailwind', 'Canyon'],
  },
  space: {
    modifiers: ['Lunar', 'Orbital', 'Weightless', 'Solar', 'Binary', 'Outer'],
    nouns: ['Transit', 'Signal', 'Drift', 'Nebula', 'Satellite', 'Apogee'],
  },
  rain: {
    modifiers: ['Grey', 'Quiet', 'Monsoon', 'Misty', 'November', 'Silver'],
    nouns: [
      'Drizzle',
      'Umbrellas',
      'Windowpane',
      'Puddles',
      'Overcast',
      'Thunder',
    ],
  },
  ocean: {
    modifiers: ['Tidal', 'Coral', 'Deep', 'Saltwater', 'Azure', 'Sunken'],
    nouns: ['Current', 'Harbour', 'Undertow', 'Lagoon', 'Fathoms', 'Shoreline'],
  },
  home: {
    modifiers: [
      'Sunday',
      'Old',
      'Backyard',
      'Childhood',
      'Familiar',
      'Kitchen',
    ],
    nouns: [
      'Porchlight',
      'Polaroid',
      'Streets',
      'Cassette',
      'Reunion',
      'Stories',
    ],
  },
  darkness: {
    modifiers: ['Hollow', 'Black', 'Phantom', 'Cold', 'Buried', 'Crooked'],
    nouns: ['Corridor', 'Omen', 'Ritual', 'Lantern', 'Fog', 'Cellar'],
  },
};

export function createTitle(theme: Theme, random: Random): string {
  const { modifiers, nouns } = TITLE_WORDS[theme];
  return `${random.pickItem(modifiers)} ${random.pickItem(nouns)}`;
}
