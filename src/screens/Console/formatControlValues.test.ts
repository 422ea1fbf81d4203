import {
  formatCrossfaderPosition,
  formatFilterPosition,
  formatTempo,
} from './formatControlValues';

it.each([
  [1.64, '+1.6%'],
  [-4.76, '−4.8%'],
  [-0.04, '0.0%'],
])('formats the tempo %d as %s', (tempoPct, expected) => {
  expect(formatTempo(tempoPct)).toBe(expected);
});

it.each([
  [-0.3, 'Low pass 30%'],
  [0, 'Off'],
  [1, 'High pass 100%'],
])('formats the filter position %d as %s', (position, expected) => {
  expect(formatFilterPosition(position)).toBe(expected);
});

it.each([
  [-1, '100% towards A'],
  [0.01, 'Centre'],
  [0.49, '50% towards B'],
])('formats the crossfader position %d as %s', (position, expected) => {
  expect(formatCrossfaderPosition(position)).toBe(expected);
});
