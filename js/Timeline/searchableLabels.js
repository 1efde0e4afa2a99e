import {NAMED_GROUPS} from '../codes/regions';

const LIMBS = ['leftArm', 'rightArm', 'leftLeg', 'rightLeg'];

/** A foot is a place in the leg, but it takes two for "both feet". */
function meaningsOf(vocabulary, code) {
  const codes = ((vocabulary === 'region' && NAMED_GROUPS[code]) || [code]).map(one => `${vocabulary}.${one}`);
  return LIMBS.includes(code) ? codes.map(one => [one]) : [codes];
}

function labelsOf(vocabulary, code, text) {
  // "Fever" must not find "No fever or infection".
  const onlyFromStart = code === 'noInfection';
  return text.split(', ').flatMap(label => meaningsOf(vocabulary, code).map(codes => ({label, codes, onlyFromStart})));
}

/** Every label of the language that is shown, and its plural and everyday words, with the codes that it stands for. */
export const searchableLabels = i18n =>
  ['codes', 'searchWords']
    .flatMap(tree => Object.entries(i18n.getResource(i18n.language, 'translation', tree)))
    .flatMap(([vocabulary, texts]) =>
      Object.entries(texts).flatMap(([code, text]) => labelsOf(vocabulary, code, text)),
    );
