import {screen} from '@testing-library/react-native';
import {launch, press, relaunch, type} from '../support';

test('acceptance check 1: the notice comes first, the options are off, and the timeline is empty', async () => {
  let app = await launch();
  expect(await screen.findByText(/does not diagnose, detect relapses or calculate doses/)).toBeOnTheScreen();
  expect(screen.queryByTestId('tab.today')).toBeNull();

  // Closing the app is no way round it.
  app = await relaunch(app);
  await press('notice.accept');
  const toggles = await screen.findAllByRole('switch');
  expect(toggles).toHaveLength(4);
  for (const toggle of toggles) expect(toggle).not.toBeChecked();

  await type('welcome.name', '  Sam ');
  await press('welcome.start', 'tab.timeline');
  expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
  expect(screen.getByTestId('timeline.add')).toBeOnTheScreen();
  expect(app.settings.get()).toMatchObject({
    noticeAcceptedAt: '2027-01-06T10:00:00+01:00',
    syncOn: false,
    healthOn: false,
    calendarOn: false,
  });
  expect(await app.journal.list('profile')).toMatchObject([{name: 'Sam'}]);
});
