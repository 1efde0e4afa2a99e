// A browser's back button leaves the app by itself.
export const useBackLeavesApp = () => {};
export const useBackButton = () => {};
