import {screen} from '@testing-library/react-native';
import {readContents} from '../../journal/exchange/contents';
import {readExport} from '../../journal/exchange/readExport';
import {exportPieces} from '../../journal/exchange/writeExport';
import {mergeInto} from '../../journal/merging/merge';
import {openPreview, shown} from '../Report/support';
import {openApp, press, startServices, type} from '../support';

const seed = ({journal}) => journal.save('emergencyInfo', {diagnosisText: 'RRMS\r\nsince 2019'});

test('the date of birth heads the report with what the emergency card says, unless that is unticked', async () => {
  await openApp({seed});
  await press('tab.more', 'more.settings');
  await type('settings.birthDate', '1984-03-12');
  await type('settings.name', 'Kim');
  await press('screen.back');
  await openPreview();
  expect(shown('report.preview')[0]).toContain('Kim | Born 12 Mar 1984 · RRMS · since 2019');
  await press('screen.back', 'report.section.person', 'report.showPreview');
  expect(shown('report.preview')[0]).not.toMatch(/1984|RRMS/);
});

test('it is exported and restored, cannot lie ahead, and can be cleared', async () => {
  const {journal} = await openApp();
  await press('tab.more', 'more.settings');
  await type('settings.birthDate', '1984-03-12');
  await type('settings.birthDate', '2084-03-12');
  expect(shown('settings.birthDate.problem')[0]).toContain('future');

  const other = await startServices();
  await mergeInto(other.journal, await readExport(JSON.parse([...exportPieces(await readContents(journal))].join(''))));
  expect(await other.journal.list('profile')).toMatchObject([{name: '', birthDate: '1984-03-12'}]);

  await press(screen.getByRole('button', {name: /^Clear/}));
  expect(await journal.list('profile')).toMatchObject([{birthDate: null}]);
});
