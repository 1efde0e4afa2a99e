// A browser has no lock for which to close anything.
export const nativeScreens = {followLock() {}};
