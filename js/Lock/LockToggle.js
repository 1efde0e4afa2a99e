export const LockToggle = () => null;
