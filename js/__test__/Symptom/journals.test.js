// Two invented lives with MS, entered with no note and no keyboard.
import {openPreview, readable} from '../Report/support';
import {openApp, press, setNow, textsOf, type} from '../support';
import {at, nth, reopenAt} from './support';

const regions = (...codes) => codes.map(code => `symptom.region.${code}`);
const group = code => ['symptom.morePlaces', `symptom.group.${code}`];
const log = (...taps) => press('tab.today', 'today.logSymptom', ...taps);
const plain = texts => texts.join('\n').replaceAll('\u00ad', '');
const expectToHold = (text, phrases) =>
  expect(phrases.filter(phrase => !text.toLowerCase().includes(phrase))).toEqual([]);

async function printed({device}) {
  await openPreview('report.range.12m');
  await press('report.share');
  return readable(device.printer.jobs[0].html);
}

test('the first year', async () => {
  setNow(at('01-09'));
  const app = await openApp();
  const markedNew = ['symptom.newOrWorse', 'symptom.circumstances.noInfection'];
  await log(
    ...regions('rightEye'),
    'symptom.type.blurredVision',
    'symptom.intensity.6',
    ...markedNew,
    'symptom.saveAndAdd',
  );
  setNow(at('01-09', '08:01'));
  await press('symptom.type.pain', 'symptom.intensity.4', ...markedNew, 'symptom.save');
  await reopenAt(app, at('01-11'));
  await log(...group('bothFeet'), 'symptom.likely.numbness', 'quick.intensity.3');

  await reopenAt(app, at('01-18'));
  await press(nth('ongoing.changed', 2), 'quick.places', 'symptom.group.chestDown');
  await press(
    ...regions('leftHand', 'leftThumb', 'leftIndexFinger', 'leftMiddleFinger', 'rightFace', 'rightCheek', 'saddle'),
  );
  await press('symptom.intensity.7', 'symptom.save');
  await reopenAt(app, at('01-20'));
  await log(
    ...regions('spine'),
    'symptom.likely.electricFeeling',
    'quick.duration.0',
    'quick.times.20',
    'quick.intensity.5',
  );

  await reopenAt(app, at('02-15'));
  await press('ongoing.lapsed');
  for (const index of [1, 2]) await press(nth('ongoing.changed', index), 'quick.intensity.2');
  await press(
    'ongoing.changed',
    'quick.places',
    'symptom.clear',
    'symptom.group.bothFeet',
    'symptom.intensity.2',
    'symptom.save',
  );
  expect(textsOf('ongoing.card')).toEqual([
    'Numbness | 2 of 10 · both feet',
    'Blurred vision | 2 of 10 · right eye | 15 Feb',
    'Pain | 2 of 10 · right eye | 15 Feb',
  ]);

  const widest = 'right cheek; left thumb, index finger and middle finger; from the chest down; saddle area';
  await press('tab.timeline');
  expectToHold(plain(textsOf('timeline.row')), [
    'numbness | both feet\n3 of 10',
    `${widest}\n7 of 10`,
    'electric feeling | spine\n5 of 10 · 08:00 (seconds, 20 times)',
  ]);
  await type('timeline.search', 'no fever');
  expectToHold(plain(textsOf('timeline.row')), [
    'blurred vision | right eye\n6 of 10 · ongoing since 08:00\nno fever or infection | marked new or worse',
    'pain | right eye\n4 of 10 · ongoing since 08:00\nno fever or infection | marked new or worse',
  ]);
  await press('tab.more', 'more.history', 'history.range.3m');
  expectToHold(plain(textsOf('history.observation')), ['20 times']);
  await press('history.region.leftHand');
  expectToHold(plain(textsOf('history.entry')), ['numbness', 'left thumb, index finger and middle finger']);
  expectToHold(await printed(app), ['right eye', 'no fever or infection', 'both feet', widest, 'seconds', '20 times']);
}, 120000);

test('the twentieth year', async () => {
  const app = await openApp();
  const since = year => {
    const decadesBack = Array(202 - Math.floor(year / 10)).fill('earlierYears');
    return ['year', ...decadesBack, `year.${year}`].map(id => `symptom.start.${id}`);
  };
  const lasting = [
    ['numbness', group('bothFeet'), 2007],
    ['fatigue', [], 2009],
    ['bladder', regions('bladder'), 2012],
    ['spasticity', group('bothLegs'), 2014],
    ['walking', [], 2016],
    ['pain', group('waistDown'), 2019],
    ['weakness', regions('rightHand'), 2021],
    ['blurredVision', regions('leftEye', 'rightEye'), 2024],
  ];
  for (const [code, places, year] of lasting) {
    await log(...places, ...since(year), 'symptom.otherTypes', `quick.type.${code}`, 'quick.intensity.4');
  }
  await reopenAt(app, at('01-08'));
  await log('symptom.otherTypes', 'quick.type.fall', 'quick.intensity.0');
  await reopenAt(app, at('01-10'));
  await press('ongoing.circumstances', 'ongoing.circumstances.infection', 'ongoing.circumstances.fever');
  for (const index of lasting.keys()) await press(nth('ongoing.changed', index), 'quick.intensity.7');

  expect(await app.journal.list('symptom')).toMatchObject([
    ...lasting.map(([code, , year]) => ({
      type: code,
      startedAt: `${year}-01-01T00:00:00+01:00`,
      startPrecision: 'year',
      ratedAt: at('01-06', '10:00'),
    })),
    {type: 'fall', intensity: 0, durationMinutes: 0},
  ]);
  expect(await app.journal.list('symptomUpdate')).toMatchObject(
    Array(8).fill({intensity: 7, circumstances: ['infection', 'fever']}),
  );
  await press('tab.timeline');
  expectToHold(plain(textsOf('timeline.row')), ['8 symptoms rated', 'fall | not hurt · 08:00']);
  await press('tab.more', 'more.history', 'history.region.leftFoot');
  expectToHold(plain(textsOf('history.entry')), ['since 2007', 'since 2014', 'since 2019']);
  const report = await printed(app);
  expectToHold(report, [
    'since 2007',
    'both legs',
    'from the waist down',
    'both eyes',
    'not hurt',
    'infection',
    'fever',
  ]);
  expect(report).not.toMatch(/\b1 Jan 20|00:00/);
}, 120000);
