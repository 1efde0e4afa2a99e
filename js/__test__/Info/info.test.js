import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import german from '../../../json/articles/de.json';
import english from '../../../json/articles/en.json';
import {addMedication} from '../Medication/support';
import {newDevice, openApp, press, textsOf, type} from '../support';

test('the emergency card shows what was entered, with the current medications, and stays one record', async () => {
  const medication = {scheduleType: 'daily', times: ['08:00'], startDate: '2026-01-01'};
  async function seed({journal}) {
    await addMedication(journal, {...medication, name: 'Baclofen'});
    await addMedication(journal, {...medication, name: 'Finished', endDate: '2026-06-01'});
  }
  const {journal} = await openApp({seed});
  await press('tab.more', 'more.info', 'info.emergency');
  expect(textsOf('emergencyCard.allergies')).toEqual(['Allergies | Not entered']);
  expect(textsOf('medication.current')).toEqual([expect.stringContaining('Baclofen')]);

  await press('emergency.edit');
  await type('emergencyInfo.diagnosisText', 'MS since 2019');
  await type('emergencyInfo.allergies', 'Penicillin');
  await type('emergencyInfo.contactName', 'My sister');
  await type('emergencyInfo.contactPhone', '030 / 123 45');
  await press('emergencyInfo.save', 'emergencyCard.call');
  expect(textsOf('emergencyCard.diagnosis')).toEqual(['Diagnosis | MS since 2019']);
  expect(textsOf('emergencyCard.contact')).toEqual(['Emergency contact | My sister\n030 / 123 45']);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:03012345');
  expect(await journal.list('emergencyInfo')).toMatchObject([{showOnLockScreen: false}]);

  await press('emergency.edit', 'emergencyInfo.showOnLockScreen', 'emergencyInfo.save');
  expect(await journal.list('emergencyInfo')).toMatchObject([{allergies: 'Penicillin', showOnLockScreen: true}]);
});

test.each([
  ['en-GB', english, 'Medical notice', 'has not been medically reviewed'],
  ['de-DE', german, 'Medizinischer Hinweis', 'nicht medizinisch geprüft'],
])(
  'in %s, the notice and every article can be read, and none names a dose',
  async (locale, articles, notice, caution) => {
    await openApp({device: newDevice({locales: [locale]})});
    await press('tab.more', 'more.info');
    expect(await screen.findByText(notice)).toBeOnTheScreen();
    for (const code of Object.keys(english)) {
      await press(`info.article.${code}`);
      const [shown] = textsOf('article.screen');
      expect(shown).toContain(articles[code].sections.at(-1).paragraphs.at(-1));
      expect(shown).toContain(caution);
      expect(shown).not.toMatch(/\d/);
      await press('screen.back');
    }
  },
);

test('two numbers in one field get a button each', async () => {
  const contact = {contactName: 'Alex', contactPhone: '030 23125 001 / 030 23125 002'};
  await openApp({seed: ({journal}) => journal.save('emergencyInfo', contact)});
  await press('tab.more', 'more.info', 'info.emergency');
  const [, second] = await screen.findAllByTestId('emergencyCard.call');
  expect(textsOf('emergencyCard.call')).toEqual(['Call Alex, 030 23125 001', 'Call Alex, 030 23125 002']);
  await press(second);
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:03023125002');
});
