export const SyncToggle = () => null;
