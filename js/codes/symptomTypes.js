/** Always in view in the editor. */
export const COMMON_SYMPTOM_TYPES = [
  'numbness',
  'tingling',
  'pain',
  'weakness',
  'spasticity',
  'fatigue',
  'blurredVision',
  'dizziness',
];

export const FURTHER_SYMPTOM_TYPES = [
  'doubleVision',
  'tremor',
  'balance',
  'walking',
  'tightBand',
  'electricFeeling',
  'itching',
  'speech',
  'swallowing',
  'bladder',
  'bowel',
  'sexual',
  'concentration',
  'lowMood',
  'sleep',
  'heatSensitivity',
];

export const SYMPTOM_TYPES = [...COMMON_SYMPTOM_TYPES, ...FURTHER_SYMPTOM_TYPES];

/** Any other type is the user's own words. */
export const isListedType = type => SYMPTOM_TYPES.includes(type);
