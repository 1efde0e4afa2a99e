// Longer than the time in which the app takes a second touch for part of the first.
const PAUSE_MS = 480;

/** Works the app as a user does, by test id. `hand` can be `{offset, doubled}`, for one that shakes. */
function drive(page, hand = {}) {
  const app = {
    page,
    taps: 0,
    /** The elements with this test id that can be reached: not those of a screen underneath. */
    get: id => page.getByTestId(id).and(page.locator(':not([inert] *, [aria-hidden=true] *)')).filter({visible: true}),

    async tap(id, {index = 0, offset = hand.offset ?? 0} = {}) {
      const target = (typeof id === 'string' ? app.get(id) : id).nth(index);
      await page.waitForTimeout(PAUSE_MS);
      await target.hover({trial: true});
      const {x, y, width, height} = await target.boundingBox();
      // Each tap misses the centre in another direction.
      const angle = (app.taps++ * Math.PI) / 2;
      const spot = [x + width / 2 + offset * Math.cos(angle), y + height / 2 + offset * Math.sin(angle)];
      const session = await page.context().newCDPSession(page);
      // Stamped by hand, so that a busy machine cannot stretch the time between the two touches.
      const start = Date.now();
      for (const delay of hand.doubled ? [0, 250] : [0]) {
        await page.waitForTimeout(delay);
        const touch = {x: spot[0], y: spot[1], button: 'left', clickCount: 1, timestamp: (start + delay) / 1000};
        await session.send('Input.dispatchMouseEvent', {type: 'mousePressed', ...touch});
        await session.send('Input.dispatchMouseEvent', {type: 'mouseReleased', ...touch});
      }
      await session.detach();
    },

    async tapAll(...ids) {
      for (const id of ids) await app.tap(id);
    },

    fill: (id, text) => app.get(id).fill(text),

    /** As the browser's font size setting does it. Takes effect on the next load. */
    async setTextScale(scale) {
      const session = await page.context().newCDPSession(page);
      await session.send('Page.enable');
      await session.send('Page.setFontSizes', {fontSizes: {standard: 16 * scale}});
    },

    /** The app on an empty journal, past its first launch. */
    async start(url = process.env.APP_URL) {
      await page.goto(url);
      await app.tapAll('notice.accept', 'welcome.start');
      await app.get('checkIn.save').waitFor();
      app.taps = 0;
    },

    /** The demo: a sample year, and stand-ins for what only a phone has. */
    async startDemo(url = process.env.DEMO_URL) {
      await page.goto(url);
      await app.get('checkIn.save').waitFor({timeout: 60000});
    },
  };
  return app;
}

module.exports = {drive};
