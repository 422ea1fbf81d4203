import { THEMES } from './themes';

const BACKGROUNDS = ['background', 'surface', 'surfaceElevated'];
// prettier-ignore
const FILLS = ['accent', 'error', 'warning', 'vocal', 'drums', 'bass', 'melody', 'deckA', 'deckB'];

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const value = Number.parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findLowContrastPairs(colors, textNames, backgroundNames) {
  return textNames
    .flatMap(text => backgroundNames.map(background => [text, background]))
    .filter(pair => {
      const levels = pair.map(name => computeLuminance(colors[name]) + 0.05);
      return Math.max(...levels) / Math.min(...levels) < 4.5;
    });
}

describe.each(Object.values(THEMES))('the $name theme', ({ colors }) => {
  it('has a contrast of 4.5 for text on every background', () => {
    const textNames = ['text', 'textSecondary', ...FILLS];

    expect(findLowContrastPairs(colors, textNames, BACKGROUNDS)).toEqual([]);
  });

  it('has a contrast of 4.5 for text on every fill', () => {
    expect(findLowContrastPairs(colors, ['onFill'], FILLS)).toEqual([]);
  });
});
