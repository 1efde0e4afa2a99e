import {REGION_GROUPS} from '../codes/regions';

/** Every label of the language that is shown, with the codes that it stands for. A group stands for its regions. */
export const searchableLabels = t =>
  Object.entries(t('codes', {returnObjects: true})).flatMap(([vocabulary, labels]) =>
    Object.entries(labels).map(([code, label]) => ({
      label,
      codes: ((vocabulary === 'region' && REGION_GROUPS[code]) || [code]).map(one => `${vocabulary}.${one}`),
    })),
  );
