export const LabBoards = () => null;
