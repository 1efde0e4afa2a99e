export const noteScreens = {NoteEditor: {load: () => import('./NoteEditorScreen'), hidesBar: true}};
