export const RestoreButton = () => null;
