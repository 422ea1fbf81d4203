import type {
  Delivery,
  Energy,
  GenreName,
  InstrumentFamily,
  Mood,
  Theme,
  VoiceName,
} from './style.js';

/** Comma-separated phrases for each label. Case, accents, hyphens and plurals do not matter. */
export type Keywords<Label extends string> = Record<Label, string>;

export const GENRE_KEYWORDS: Keywords<GenreName> = {
  house:
    'house, deep house, afro house, acid house, disco, garage, edm, trance, synthwave, dance pop, four on the floor, хаус, ハウス, 浩室, 하우스, 🪩',
  techHouse:
    'tech house, techhouse, techno, minimal, bass house, rave, warehouse, industrial, техно, テクノ, 테크노',
  afrobeats:
    'afrobeat, afro beat, afro, afropop, amapiano, highlife, dancehall, reggaeton, reggae, tropical, latin, афробит, アフロビート',
  hipHop:
    'hip hop, hiphop, boom bap, lo fi, lofi, r&b, rnb, neo soul, trip hop, g funk, chillhop, хип хоп, ヒップホップ, 嘻哈, 힙합',
  trap: 'trap, drill, phonk, dubstep, grime, трэп, トラップ, 트랩',
  drumAndBass:
    "drum and bass, drum & bass, drum n bass, drum'n'bass, drum 'n' bass, dnb, d&b, jungle, liquid, neurofunk, jump up, breakbeat, драм н бейс, ドラムンベース",
};

export const MOOD_KEYWORDS: Keywords<Mood> = {
  uplifting:
    'uplifting, happy, euphoric, joyful, bright, sunny, feel good, funky, cheerful, hopeful, playful, alegre, feliz, joyeux, fröhlich, весёлый, 楽しい, 快乐, 😀, 😊, 🎉, ✨',
  mellow:
    'mellow, chill, chilled, relaxing, relaxed, smooth, warm, dreamy, jazzy, soulful, cozy, peaceful, tranquilo, calme, ruhig, спокойный, 😌, ☕',
  melancholic:
    'melancholic, melancholy, sad, emotional, lonely, nostalgic, bittersweet, wistful, triste, traurig, грустный, 悲しい, 悲伤, 😢, 😭, 💔',
  dark: 'dark, moody, eerie, sinister, ominous, haunted, haunted house, spooky, mysterious, hypnotic, oscuro, sombre, dunkel, тёмный, 暗い, 黑暗, 💀, 👻, 🖤',
  aggressive:
    'aggressive, angry, hard, heavy, gritty, fierce, brutal, menacing, distorted, filthy, agresivo, 😡, 😈, 🔥',
};

export const ENERGY_KEYWORDS: Keywords<Energy> = {
  low: 'low energy, calm, chill, gentle, soft, slow, sleepy, laid back, relaxing, sparse, quiet, ambient, lo fi, lofi, deep house, minimal, liquid, amapiano, 😴',
  medium:
    'medium energy, steady, groovy, mid tempo, disco, boom bap, jacking, two step',
  high: 'high energy, energetic, intense, driving, pumping, banger, peak time, hype, workout, festival, anthem, fast, drill, neurofunk, dancehall, reggaeton, ⚡, 🔥',
};

export const THEME_KEYWORDS: Keywords<Theme> = {
  love: 'love, lover, romance, romantic, kiss, wedding, crush, amor, amour, liebe, любовь, 愛, 爱, 사랑, ❤, 😍',
  heartbreak:
    'heartbreak, heartbroken, breakup, break up, broken heart, lost love, goodbye, missing you, 💔',
  night:
    'night, midnight, city, neon, downtown, noche, nuit, nacht, ночь, 夜, 밤, 🌃, 🌙',
  dance: 'dance, dancing, dancefloor, party, club, fiesta, bailar, 💃, 🕺, 🎉',
  summer:
    'summer, sun, sunshine, sunset, sunrise, beach, beach house, holiday, verano, sommer, лето, 夏, 여름, ☀, 🌴, 🏖',
  ambition:
    'ambition, hustle, money, success, winning, champion, grind, motivation, gym, 💰, 💪, 🏆',
  freedom:
    'freedom, road, road trip, highway, travel, journey, escape, mountain, desert, 🚗',
  space:
    'space, star, galaxy, planet, cosmic, rocket, alien, robot, futuristic, космос, 宇宙, 🚀, 🪐, 👽',
  rain: 'rain, rainy, storm, thunder, drizzle, lluvia, pluie, regen, дождь, 雨, 🌧, ☔',
  ocean: 'ocean, sea, wave, underwater, sailing, tide, море, 海, 🌊',
  home: 'home, hometown, family, childhood, friend, memories, mother, father, my house, our house, 🏠',
  darkness:
    'darkness, ghost, haunted, haunted house, horror, shadow, nightmare, vampire, halloween, 👻, 🎃, 💀',
};

export const VOICE_KEYWORDS: Keywords<VoiceName> = {
  female: 'female, woman, diva, soprano',
  male: 'male, baritone, tenor, deep voice',
};

export const DELIVERY_KEYWORDS: Keywords<Delivery> = {
  sung: 'sung, sing, singing, singer, ballad',
  rap: 'rap, rapped, rapping, rapper, mc, spoken, рэп, ラップ, 说唱',
};

export const INSTRUMENT_KEYWORDS: Keywords<InstrumentFamily> = {
  piano: 'piano, klavier, пианино, ピアノ, 钢琴, 피아노, 🎹',
  electricPiano: 'electric piano, rhodes, wurlitzer, keys',
  organ: 'organ, hammond',
  guitar:
    'guitar, guitarra, guitare, gitarre, гитара, гитары, ギター, 吉他, 🎸',
  strings: 'string, violin, cello, orchestra, orchestral, 🎻',
  harp: 'harp, kora',
  brass: 'brass, horn, trumpet, trombone, 🎺',
  saxophone: 'saxophone, sax, 🎷',
  flute: 'flute, flauta',
  choir: 'choir, choral, gospel',
  bells: 'bell, chime, music box, glockenspiel, 🔔',
  marimba: 'marimba, mallet, xylophone, balafon',
  vibraphone: 'vibraphone',
  kalimba: 'kalimba, mbira, thumb piano',
  steelDrum: 'steel drum, steel pan, steelpan',
  synth: 'synth, synthesizer, synthesiser, supersaw',
  pad: 'pad, synth pad',
  acidBass: 'acid, acid bass, acid house, 303',
  bass808: '808, 808 bass',
  reeseBass: 'reese, reese bass',
  wobbleBass: 'wobble, wobble bass, growl',
  logDrum: 'log drum, amapiano',
  bassGuitar: 'bass guitar, upright bass, double bass, slap bass, live bass',
  bass: 'bass, bassline',
  drums: 'drum, 🥁',
  kick: 'kick, kick drum, bass drum',
  snare: 'snare, snare drum',
  clap: 'clap, handclap',
  hiHat: 'hi hat, hihat, hat, cymbal',
  percussion: 'percussion, conga, bongo, shaker',
};
