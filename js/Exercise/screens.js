export const exerciseScreens = {
  Exercises: {load: () => import('./ExercisesScreen'), nearToday: true},
  Exercise: {load: () => import('./ExerciseScreen')},
  ExerciseEditor: {load: () => import('./ExerciseEditorScreen'), hidesBar: true},
  SessionEditor: {load: () => import('./SessionEditorScreen'), hidesBar: true},
};
