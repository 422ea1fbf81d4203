import { STEM_NAMES } from '../models/stems';
import { THEMES } from './themes';

const { colors } = THEMES.dark;

const GROOVES = [24, 31, 38]
  .map(radius => `M${-radius} 0A${radius} ${radius} 0 0 1 0 ${-radius}`)
  .join('');

const QUADRANTS = STEM_NAMES.map(
  (stem, index) => `
    <g transform="rotate(${index * 90}) translate(-2.5 -2.5)">
      <path d="M-46 0A46 46 0 0 1 0 -46V-14A14 14 0 0 0 -14 0Z" fill="${colors[stem]}"/>
      <path d="${GROOVES}" fill="none" stroke="#000" stroke-opacity="0.3" stroke-width="1.4"/>
    </g>`,
).join('');

/** A record split into the four stem colours. The app icons are rendered from it too. */
export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${QUADRANTS}<circle r="8" fill="none" stroke="${colors.accent}" stroke-width="9"/></svg>`;
