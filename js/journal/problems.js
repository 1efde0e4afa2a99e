/** A validation message that can be shown in any language: a translation key and its values, as text for zod. */
export const problem = (key, values) => JSON.stringify([key, values]);

const isProblem = message => message?.startsWith('["');

export function describeProblem(message, t) {
  const [key, values] = isProblem(message) ? JSON.parse(message) : ['problem.invalid'];
  return t(key, values ?? {});
}

/** The first problem of each field, by its dotted path. */
export const problemsByField = zodError =>
  Object.fromEntries([...zodError.issues].reverse().map(issue => [issue.path.join('.'), issue.message]));

// As SQLite, the browser, Android and iOS each say it.
const NO_ROOM = /disk is full|SQLITE_FULL|QuotaExceeded|ENOSPC|No space left|out of space|enough space/i;
// On a German iPhone only the number behind the message tells.
const isNoRoomOnIos = cause => cause?.domain === 'NSPOSIXErrorDomain' && cause.code === '28';
export const isStorageFull = error =>
  NO_ROOM.test(`${error?.name} ${error?.code} ${error?.message}`) || isNoRoomOnIos(error?.userInfo?.NSUnderlyingError);

/** Why a write failed, as far as the error tells. `failure` replaces the plain "Not saved". */
export function failureInWords(error, t, failure) {
  if (isStorageFull(error)) return `${failure ?? t('common.notSavedBecause')} ${t('common.storageFull')}`;
  return isProblem(error?.message) ? describeProblem(error.message, t) : (failure ?? t('common.notSaved'));
}
