const {test: base, expect} = require('@playwright/test');
const {audit} = require('./audit');
const {drive} = require('./driver');

/** The looks in which every screen is checked. */
const LOOKS = {
  'light, English': {},
  'dark, German, 320 wide': {colorScheme: 'dark', locale: 'de-DE', viewport: {width: 320, height: 640}},
  'German, 200% text': {locale: 'de-DE', textScale: 2},
  'English, 320 wide, 200% text': {viewport: {width: 320, height: 640}, textScale: 2},
};

const test = base.extend({
  hand: [{}, {option: true}],
  textScale: [1, {option: true}],

  /** The driver. Any test fails if the page writes to the console or asks another host for anything. */
  app: async ({page, hand, textScale}, provide, testInfo) => {
    const complaints = [];
    page.on('console', message => complaints.push(message.text()));
    page.on('pageerror', error => complaints.push(error.stack));
    page.on('request', request => {
      if (!/^(http:\/\/127\.0\.0\.1:|blob:|data:|about:)/.test(request.url())) complaints.push(request.url());
    });
    const app = drive(page, hand);
    await app.setTextScale(textScale);

    /** Audits the screen. With SHOTS set to a folder, it also leaves a picture there. */
    app.expectAccessible = async name => {
      await page.waitForTimeout(200);
      if (process.env.SHOTS) {
        const look = testInfo.titlePath.at(-2).replace(/\W+/g, '-');
        await page.screenshot({path: `${process.env.SHOTS}/${name}.${look}.png`});
      }
      expect.soft(await audit(page), name).toEqual([]);
    };

    await provide(app);
    expect(complaints).toEqual([]);
  },
});

/** Declares the tests of `declare` once for each of LOOKS. */
function inEveryLook(declare) {
  for (const [name, options] of Object.entries(LOOKS)) {
    test.describe(name, () => {
      test.use(options);
      declare();
    });
  }
}

module.exports = {test, inEveryLook, expect};
