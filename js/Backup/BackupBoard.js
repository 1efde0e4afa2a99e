export const BackupBoard = () => null;
