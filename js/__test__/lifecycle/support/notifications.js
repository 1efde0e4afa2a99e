// react-native-notify-kit's native module, with notifications allowed.
export function createNotifications() {
  const pending = new Map();
  const shown = new Map();
  function showDue() {
    for (const [id, entry] of pending)
      if (entry.trigger.timestamp <= Date.now() && pending.delete(id)) shown.set(id, entry);
  }
  const notifications = {pending, shown, showDue, categories: []};
  notifications.module = {
    getConstants: () => ({ANDROID_API_LEVEL: 34}),
    getNotificationSettings: async () => ({authorizationStatus: 1, android: {alarm: 1}, ios: {}}),
    isChannelBlocked: async () => false,
    createChannel: async () => {},
    setNotificationCategories: async categories => void (notifications.categories = categories),
    createTriggerNotification: async (notification, trigger) =>
      void pending.set(notification.id, {notification, trigger}),
    displayNotification: async notification => void shown.set(notification.id, {notification}),
    getTriggerNotifications: async () => [...pending.values()],
    getTriggerNotificationIds: async () => [...pending.keys()],
    getDisplayedNotifications: async () => [...shown.values()],
    cancelAllNotifications: async () => [pending, shown].forEach(list => list.clear()),
    cancelAllNotificationsWithIds: async ids => ids.forEach(id => [pending, shown].forEach(list => list.delete(id))),
  };
  return notifications;
}
