import type { ThemeLyrics } from './themeLyrics.js';

/** Verses that suit any theme, for a track that outlasts its theme's own. */
export const COMMON_VERSES: ThemeLyrics['verses'] = {
  sung: [
    ['I can feel it getting close', 'This is what I need the most'],
    ['Take a breath and count to four', 'There is always something more'],
    ['All the noise is fading out', "This is what it's all about"],
    ['Hold the moment, make it last', 'Time is moving way too fast'],
  ],
  rap: [
    [
      "Give me a minute, I'll tell it again",
      'Truth is the ink at the tip of my pen',
    ],
    [
      'Kick and the snare are the bones of the track',
      "Once we get moving there's no turning back",
    ],
    [
      'Word after word like a stone on a stone',
      'Building a sound that is all of my own',
    ],
    [
      'People keep asking me how it will go',
      'I keep on telling them take it real slow',
    ],
    [
      'Head to the rhythm and ear to the ground',
      'All that I lost I got back in the sound',
    ],
    [
      'Pass it along to the back of the line',
      "You tell your story and I'll tell you mine",
    ],
    [
      'Steady my breathing and steady my hand',
      'None of it happened the way it was planned',
    ],
    [
      'Turn up the volume and let it all ring',
      'This is the part where you hear the crowd sing',
    ],
  ],
};
