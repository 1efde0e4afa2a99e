export const TodayDosesBoard = () => null;
