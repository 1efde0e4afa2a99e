import {REGION_GROUPS} from '../codes/regions';

const LIMBS = ['leftArm', 'rightArm', 'leftLeg', 'rightLeg'];

/** A foot is a place in the leg, but it takes two for "both feet". */
function meaningsOf(vocabulary, code) {
  const codes = ((vocabulary === 'region' && REGION_GROUPS[code]) || [code]).map(one => `${vocabulary}.${one}`);
  return LIMBS.includes(code) ? codes.map(one => [one]) : [codes];
}

/** Every label of the language that is shown, and its plural and everyday words, with the codes that it stands for. */
export const searchableLabels = i18n =>
  ['codes', 'searchWords']
    .flatMap(tree => Object.entries(i18n.getResource(i18n.language, 'translation', tree)))
    .flatMap(([vocabulary, labels]) =>
      Object.entries(labels).flatMap(([code, label]) => meaningsOf(vocabulary, code).map(codes => ({label, codes}))),
    );
