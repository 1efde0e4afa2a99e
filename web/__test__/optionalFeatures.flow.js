const {expect, inEveryLook, test} = require('./support');

test('in a browser, the health and calendar switches stay off and say why', async ({app}) => {
  await app.start();
  await app.tapAll('tab.more', 'more.settings');
  for (const toggle of ['health.toggle', 'calendar.toggle']) {
    await app.tap(toggle);
    await expect(app.get('message.text')).toHaveText('This needs the phone app.');
    await expect(app.get(toggle)).not.toBeChecked();
  }
});

inEveryLook(() =>
  test('health values and the calendar button are accessible', async ({app}) => {
    await app.startDemo();
    await app.tapAll('tab.more', 'more.settings', 'calendar.toggle', 'health.toggle');
    await app.expectAccessible('optional-switches');
    await app.tapAll('tab.more', 'more.history');
    await app.get('health.sleepMinutes').scrollIntoViewIfNeeded();
    await app.expectAccessible('health-values');
    await app.tapAll('tab.more', 'more.appointments', 'appointment.row', 'appointment.addToCalendar');
    await app.expectAccessible('calendar-added');
    await app.tap('appointment.addToCalendar');
    await app.get('confirm.addAgain').waitFor();
    await app.expectAccessible('calendar-again');
  }),
);
