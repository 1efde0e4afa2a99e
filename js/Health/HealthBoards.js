export const HealthBoards = () => null;
