import type {
  Energy,
  GenreName,
  InstrumentFamily,
  Mood,
  Theme,
} from './style.js';

/** The sentence that stands for each label in embedding space. */
export type LabelSentences<Label extends string> = Record<Label, string>;

export const GENRE_SENTENCES: LabelSentences<GenreName> = {
  house:
    'soulful house music for dancing at a rooftop pool party, glitter and cocktails in Ibiza',
  techHouse:
    'hypnotic underground techno in a Berlin basement club, machines, factory, strobe lights',
  afrobeats:
    'African and Caribbean rhythms with hand drums, a carnival in Lagos, island palm trees',
  hipHop:
    'old school rap beat from dusty jazz records, studying in a cafe, Brooklyn in the nineties',
  trap: 'menacing Atlanta gangster rap with booming bass, luxury cars, diamonds and villains',
  drumAndBass:
    'very fast breakbeats, a high speed chase, racing, running and adrenaline',
};

export const MOOD_SENTENCES: LabelSentences<Mood> = {
  uplifting:
    'happy, joyful and optimistic, a celebration full of smiles and sunshine',
  mellow: 'calm, relaxed and cozy, a lazy peaceful afternoon',
  melancholic: 'sad and lonely, tears, grief and longing for what is lost',
  dark: 'dark, scary and mysterious, something evil hiding in an abandoned place',
  aggressive: 'angry, violent and powerful, a furious fight or battle',
};

export const ENERGY_SENTENCES: LabelSentences<Energy> = {
  low: 'slow, quiet and gentle, resting, reading and falling asleep',
  medium: 'a steady easy groove, walking around and chatting with people',
  high: 'fast, loud and explosive, sprinting and jumping with a screaming crowd',
};

export const THEME_SENTENCES: LabelSentences<Theme> = {
  love: 'falling in love, a romantic date with my girlfriend or boyfriend, holding hands',
  heartbreak: 'my ex left me, divorce, crying over a relationship that ended',
  night: 'city streets late at night, neon lights, taxis and skyscrapers',
  dance: 'dancing at a party in a crowded nightclub with a DJ',
  summer: 'a hot sunny summer vacation, ice cream, barbecue and swimming pool',
  ambition:
    'working hard to get rich, career success, training to win the competition',
  freedom:
    'driving far away on an adventure, hiking and flying across wild open country',
  space:
    'astronauts in outer space, the moon, stars, spaceships and science fiction technology',
  rain: 'cold rainy weather, clouds and snow outside the window, tea and a book',
  ocean: 'the deep ocean, boats, diving, whales and fish under the water',
  home: 'my family, parents and old friends in the town where I grew up',
  darkness: 'ghosts, monsters and witches in a graveyard, fear and death',
};

export const SUGGESTED_FAMILIES = [
  'strings',
  'saxophone',
  'guitar',
  'choir',
  'bells',
  'flute',
  'steelDrum',
  'brass',
  'synth',
] as const satisfies InstrumentFamily[];

export const FAMILY_SENTENCES: LabelSentences<
  (typeof SUGGESTED_FAMILIES)[number]
> = {
  strings: 'an epic cinematic film score, a classical symphony',
  saxophone: 'a smoky jazz bar, blues and swing',
  guitar: 'a folk, country or rock band, flamenco around a campfire',
  choir: 'a church or cathedral, angels, prayer and hymns',
  bells: 'Christmas snow, a lullaby, toys and fairy tales',
  flute: 'birds in a bamboo forest, wind over meadows and streams',
  steelDrum: 'a Caribbean island, calypso, coconuts and rum',
  brass: 'a victory parade, a marching band, a royal fanfare',
  synth: 'retro arcade video games, computers and lasers',
};
