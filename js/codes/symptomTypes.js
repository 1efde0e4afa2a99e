import {regionOf, sideAndPart} from './regions';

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
  'fall',
];

export const SYMPTOM_TYPES = [...COMMON_SYMPTOM_TYPES, ...FURTHER_SYMPTOM_TYPES];

/** Any other type is the user's own words. */
export const isListedType = type => SYMPTOM_TYPES.includes(type);

const ON_A_LIMB = ['numbness', 'tingling', 'weakness'];
const ON_THE_TRUNK = ['numbness', 'tightBand', 'pain'];
const WITH_NO_PLACE = ['fatigue', 'dizziness', 'fall'];
const LIKELY_AT = {
  head: ['pain', 'dizziness', 'concentration'],
  Eye: ['blurredVision', 'doubleVision', 'pain'],
  Face: ['numbness', 'pain', 'tingling'],
  mouthThroat: ['speech', 'swallowing', 'numbness'],
  neck: ['electricFeeling', 'pain', 'spasticity'],
  spine: ['electricFeeling', 'pain', 'tingling'],
  Chest: ON_THE_TRUNK,
  Abdomen: ON_THE_TRUNK,
  UpperBack: ON_THE_TRUNK,
  LowerBack: ['pain', 'numbness', 'spasticity'],
  pelvis: ['numbness', 'bladder', 'pain'],
  Buttock: ['numbness', 'tingling', 'pain'],
  saddle: ['numbness', 'tingling', 'sexual'],
  bladder: ['bladder', 'pain', 'spasticity'],
  bowel: ['bowel', 'pain', 'spasticity'],
  wholeBody: ['fatigue', 'weakness', 'heatSensitivity'],
};

/** The types that people most often note at these places, as a list for each place. */
export const typesUsualAt = regions =>
  regions.length === 0 ? [WITH_NO_PLACE] : regions.map(code => LIKELY_AT[sideAndPart(regionOf(code))[1]] ?? ON_A_LIMB);
