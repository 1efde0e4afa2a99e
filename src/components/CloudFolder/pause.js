/** An error that says why sync has to pause: 'signedOut', 'full' or 'folderGone'. */
export const pause = reason => Object.assign(new Error(`Sync is paused: ${reason}`), {reason});
