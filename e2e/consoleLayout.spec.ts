import { getButton, getText, pressButton, tapControl } from './support/app';
import { loadDeck, openConsole } from './support/console';
import { expect, test } from './support/test';
import { createTouchscreen } from './support/touchscreen';

/** Returns a description of each control that is outside the viewport, too small or under another one. */
function findLayoutFaults(page) {
  const roles = ['button', 'switch', 'tab', 'slider'];
  const controls = roles
    .map(role => page.getByRole(role))
    .reduce((first, second) => first.or(second));
  return controls.evaluateAll(elements => {
    const boxes = elements.map(element => ({
      name: element.ariaLabel,
      role: element.role,
      ...element.getBoundingClientRect().toJSON(),
    }));
    const isOverlapping = (first, second) =>
      Math.min(first.right, second.right) - Math.max(first.left, second.left) >
        1 &&
      Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) >
        1;
    return boxes.flatMap((box, index) => {
      const isOutside =
        box.left < 0 ||
        box.top < 0 ||
        box.right > window.innerWidth ||
        box.bottom > window.innerHeight;
      const isSmall =
        box.role !== 'slider' && Math.min(box.width, box.height) < 40;
      const overlapped = boxes
        .slice(0, index)
        .find(other => isOverlapping(box, other));
      return [
        isOutside && `${box.name} is outside the viewport`,
        isSmall && `${box.name} is smaller than 40 points`,
        overlapped && `${box.name} overlaps ${overlapped.name}`,
      ].filter(Boolean);
    });
  });
}

test('every control fits on the smallest phone and on a tablet', async ({
  page,
}) => {
  const marks = [{ name: 'W'.repeat(24), positionMs: 0 }];
  await openConsole(page, {
    A: { title: 'Очень длинное название '.repeat(3).trim(), marks },
  });

  await page.setViewportSize({ width: 667, height: 375 });
  await expect.poll(() => findLayoutFaults(page)).toEqual([]);
  for (const title of ['EQ', 'Marks', 'Loops', 'FX · Kit']) {
    await tapControl(page, title);
    await expect(
      page.getByRole('tab', { name: title, selected: true }),
    ).toBeVisible();
    await expect.poll(() => findLayoutFaults(page)).toEqual([]);
  }

  await page.setViewportSize({ width: 1024, height: 768 });
  await expect(page.getByRole('tablist')).toBeHidden();
  await expect.poll(() => findLayoutFaults(page)).toEqual([]);
});

test('the hints advance as their actions are performed, and stay completed after a restart', async ({
  page,
}) => {
  await openConsole(page, { A: {} }, { hasHints: true });
  const touchControl = await createTouchscreen(page);

  await expect(getText(page, 'Press play')).toBeVisible();
  await tapControl(page, 'Play deck A');
  await expect(getText(page, 'Tap a layer')).toBeVisible();
  await tapControl(page, 'Deck A drums');
  await expect(getText(page, 'Hold a layer')).toBeVisible();
  const finger = await touchControl('Deck A bass');
  await expect(getText(page, 'Solo')).toBeVisible();
  await finger.release();
  await expect(getText(page, 'Press MIX')).toBeVisible();
  await tapControl(page, 'Mix');
  await expect(getButton(page, 'Hide tips')).toBeHidden();

  await page.reload();
  await pressButton(page, 'Open console');
  await loadDeck(page, 'A', 'Fixture A');
  await expect(getButton(page, 'Hide tips')).toBeHidden();
});
