import dayjs from 'dayjs';

/** iOS keeps 64 pending notifications at the most. The window is today and the 13 days after it. */
export const LIMITS = {cap: 60, windowDays: 14};

export const isAhead = ({scheduledAt}) => Date.parse(scheduledAt) > Date.now();

export function hasRoom(reminder, pendingIds) {
  const isInWindow = dayjs(reminder.scheduledAt).isBefore(dayjs().add(LIMITS.windowDays, 'day'), 'day');
  return isAhead(reminder) && isInWindow && pendingIds.filter(id => id !== reminder.id).length < LIMITS.cap;
}

export const soonestFirst = (one, other) => Date.parse(one.scheduledAt) - Date.parse(other.scheduledAt);
