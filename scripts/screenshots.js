// Makes the README's pictures from the demo.
const path = require('node:path');
const {chromium} = require('@playwright/test');
const {drive} = require('../web/__test__/support/driver');
const {buildDemo, findChromium, serve} = require('./webBuild');

const MORNING = '2027-07-20T08:10:00';
const THREE_FINGERS = ['Hand', 'MiddleFinger', 'RingFinger', 'LittleFinger'].map(part => `symptom.region.left${part}`);

const SCENES = {
  today: {journal: 'twentiethYear', taps: ['checkIn.fatigue.3', 'checkIn.mood.4']},
  symptom: {journal: 'firstYear', taps: ['today.logSymptom', ...THREE_FINGERS]},
  quick: {
    journal: 'firstYear',
    taps: ['today.logSymptom', ...THREE_FINGERS, 'symptom.likely.tingling'],
    colorScheme: 'dark',
  },
  timeline: {journal: 'mixedYear', taps: ['tab.timeline']},
  history: {
    journal: 'mixedYear',
    taps: ['tab.more', 'more.history', 'history.range.12m'],
    scroll: 200,
    colorScheme: 'dark',
  },
  doctor: {journal: 'firstYear', taps: ['tab.more', 'more.doctorMode'], scroll: 200},
};

async function main() {
  const url = await serve(buildDemo());
  const browser = await chromium.launch({executablePath: findChromium()});
  for (const [name, {journal, taps, colorScheme, scroll = 0}] of Object.entries(SCENES)) {
    const page = await browser.newPage({
      viewport: {width: 390, height: 844},
      deviceScaleFactor: 1.5,
      locale: 'en-GB',
      colorScheme,
    });
    const app = drive(page);
    await page.clock.setFixedTime(new Date(MORNING));
    await app.startDemo(`${url}?journal=${journal}`);
    await app.tapAll(...taps);
    await page.waitForTimeout(1000);
    await page.mouse.move(4, 400);
    await page.mouse.wheel(0, scroll);
    await page.waitForTimeout(500);
    await page.screenshot({path: path.join(__dirname, `../docs/screenshots/${name}.png`)});
    await page.close();
  }
  await browser.close();
}

main();
