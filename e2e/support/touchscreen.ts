import { getControl } from './app';

/** Returns a function that puts one more finger on a control and returns that finger. */
export async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  const points = new Set();
  let nextId = 0;

  function dispatchTouch(type, touchPoints = [...points]) {
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  /** The offsets are from the control's centre, in points. */
  return async function touchControl(label, offsetX = 0, offsetY = 0) {
    const { x, y, width, height } = await getControl(page, label).boundingBox();
    const point = {
      id: nextId++,
      x: x + width / 2 + offsetX,
      y: y + height / 2 + offsetY,
    };
    points.add(point);
    await dispatchTouch('touchStart');
    return {
      /** Sends two events, because in a browser Gesture Handler drops the one that leaves the control. */
      async moveBy(deltaX, deltaY) {
        for (const fraction of [0.99, 0.01]) {
          point.x += deltaX * fraction;
          point.y += deltaY * fraction;
          await dispatchTouch('touchMove');
        }
      },
      async release() {
        points.delete(point);
        await dispatchTouch('touchEnd', [point]);
      },
      /** The system cancels all touches together. */
      async cancel() {
        points.clear();
        await dispatchTouch('touchCancel');
      },
    };
  };
}
