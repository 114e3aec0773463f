export async function centreOf(control) {
  // A trial waits until the control has stopped moving.
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A finger that stays down, which Playwright's own touchscreen cannot do. */
export async function fingerOn(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    down: point => send('touchStart', point),
    move: point => send('touchMove', point),
    up: () => send('touchEnd'),
  };
}

export async function mouseOn({ mouse }) {
  return {
    down: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
    up: () => mouse.up(),
  };
}
