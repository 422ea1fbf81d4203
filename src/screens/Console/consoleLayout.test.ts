import { computeConsoleLayout } from './consoleLayout';

describe.each([
  ['a small phone', 659, 367, false],
  ['a low Android phone', 732, 352, false],
  ['a phone with a notch', 750, 365, false],
  ['a 7-inch tablet', 952, 592, false],
  ['a small tablet', 1016, 720, true],
  ['a large tablet', 1358, 980, true],
])('on %s', (_, width, height, isExpanded) => {
  const layout = computeConsoleLayout(width, height);

  it(`sets isExpanded to ${isExpanded}`, () => {
    expect(layout.isExpanded).toBe(isExpanded);
  });

  it('has the width for eight 40-point layer pads and three 44-point deck buttons', () => {
    expect(layout.centerWidth).toBeGreaterThanOrEqual(8 * 40);
    expect(layout.deckWidth).toBeGreaterThanOrEqual(3 * 44);
  });

  it('fits a platter of at least 120 points above the marks', () => {
    expect(layout.platterSize).toBeGreaterThanOrEqual(120);
    expect(layout.platterSize + layout.markRowHeight).toBeLessThanOrEqual(
      layout.deckHeight,
    );
  });
});
