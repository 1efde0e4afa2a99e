import {isLasting} from '../journal/symptoms/trails';

export const symptomScreens = {
  SymptomEditor: {load: () => import('./SymptomEditorScreen'), hidesBar: true, nearToday: true},
  SymptomUpdateEditor: {load: () => import('./SymptomUpdateEditorScreen'), hidesBar: true},
  SymptomTrail: {load: () => import('./SymptomTrailScreen'), nearToday: true},
};

/** What a symptom's card opens, as the arguments of `navigate`. A lasting one is more often updated than corrected. */
export const destinationOf = (symptom, editorParams) =>
  isLasting(symptom) ? ['SymptomTrail', {id: symptom.id}] : ['SymptomEditor', {id: symptom.id, ...editorParams}];
