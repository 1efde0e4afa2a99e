// Makes the README's pictures from the demo.
const path = require('node:path');
const {chromium} = require('@playwright/test');
const {drive} = require('../web/__test__/support/driver');
const {buildDemo, findChromium, serve} = require('./webBuild');

const SCENES = {
  today: {taps: ['checkIn.fatigue.4', 'checkIn.mood.4']},
  symptom: {
    taps: [
      'today.logSymptom',
      'symptom.type.numbness',
      'symptom.intensity.5',
      'symptom.group.leftLeg',
      'symptom.region.rightHand',
    ],
    scroll: -9999,
  },
  quick: {taps: ['ongoing.changed'], colorScheme: 'dark'},
  timeline: {taps: ['tab.timeline'], scroll: 470},
  history: {taps: ['tab.more', 'more.history', 'history.range.12m'], scroll: 200, colorScheme: 'dark'},
  doctor: {taps: ['tab.more', 'more.doctorMode']},
};

async function main() {
  const url = await serve(buildDemo());
  const browser = await chromium.launch({executablePath: findChromium()});
  for (const [name, {taps, colorScheme, scroll = 0}] of Object.entries(SCENES)) {
    const page = await browser.newPage({
      viewport: {width: 390, height: 844},
      deviceScaleFactor: 1.5,
      locale: 'en-GB',
      colorScheme,
    });
    const app = drive(page);
    await app.startDemo(url);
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
