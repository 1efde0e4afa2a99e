/* global requestIdleCallback */

/** Resolves after waiting touches and renders. Not by a timer, which Android holds back once the app is left. */
export const nextTurn = () => new Promise(resolve => requestIdleCallback(resolve));
