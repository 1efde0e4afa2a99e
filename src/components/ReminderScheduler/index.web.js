const unavailable = async () => 'unavailable';

/** A closed page cannot be woken without a push server, so the browser has no reminders. */
export const reminderScheduler = {
  permission: unavailable,
  requestPermission: unavailable,
  cancelAll: unavailable,
  onActions: unavailable,
};
