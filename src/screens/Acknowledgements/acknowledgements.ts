export const ACKNOWLEDGEMENTS = [
  {
    title: 'Sound',
    entries: [
      { title: 'Hybrid Transformer Demucs', detail: 'Separation · Meta AI' },
      {
        title: 'Sonic Pi samples',
        detail: 'Kit and drums · Freesound contributors · CC0',
      },
      {
        title: 'MuseScore General',
        detail:
          'Instruments · S. Christian Collins, Frank Wen, Michael Cowgill · MIT',
      },
      { title: 'SpessaSynth', detail: 'SoundFont synthesizer · Apache 2.0' },
      { title: 'Flite', detail: 'Voices · Carnegie Mellon University · BSD' },
      {
        title: 'Universal Sentence Encoder',
        detail: 'Reads descriptions · Google · Apache 2.0',
      },
    ],
  },
  {
    title: 'Design',
    entries: [
      { title: 'Barlow', detail: 'Jeremy Tribby · SIL Open Font License' },
      { title: 'Material Design Icons', detail: 'Pictogrammers · Apache 2.0' },
    ],
  },
  {
    title: 'Software',
    entries: [
      { title: 'React Native', detail: 'Meta · MIT' },
      {
        title: 'Audio API, Reanimated, Gesture Handler, Screens and SVG',
        detail: 'Software Mansion · MIT',
      },
      { title: 'Realm, Formik and Fuse.js', detail: 'Apache 2.0' },
      {
        title:
          'Axios, Expo, React Navigation, Sentry, styled-components, TanStack Query, Zod and Zustand',
        detail: 'MIT',
      },
    ],
  },
];
