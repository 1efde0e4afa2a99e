import {screen} from '@testing-library/react-native';
import {stayAway} from '../Lock/support';
import {openApp, press} from '../support';

test('acceptance check 9: after two minutes away the prompt appears, and failing it keeps the content hidden', async () => {
  const seed = ({journal}) => journal.save('note', {at: '2027-01-05T09:00:00+01:00', text: 'Private words'});
  const {device} = await openApp({seed});
  await press('tab.more', 'more.settings', 'settings.lock', 'tab.timeline');
  expect(await screen.findByText('Private words')).toBeVisible();

  device.biometrics.outcome = 'failed';
  await stayAway(120);
  expect(device.biometrics.prompts).toEqual(['Turn the app lock on', 'Unlock your journal']);
  expect(screen.queryByText('Private words')).toBeNull();
  expect(screen.getByText('Private words', {includeHiddenElements: true})).not.toBeVisible();

  await press('lock.retry');
  expect(screen.queryByText('Private words')).toBeNull();
  device.biometrics.outcome = 'passed';
  await press('lock.retry');
  expect(screen.getByText('Private words')).toBeVisible();
});
