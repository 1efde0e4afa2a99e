import {useWording} from '../js/controls';
import {SAMPLES} from './sample/index.mjs';

const TEXTS = {
  en: {mark: 'Demo, not kept:', mixedYear: 'Mixed year', firstYear: '1st year', twentiethYear: '20th year'},
  de: {mark: 'Demo:', mixedYear: 'Gemischt', firstYear: '1. Jahr', twentiethYear: '20. Jahr'},
};

const wanted = new URLSearchParams(location.search).get('journal');
export const chosenSample = Object.hasOwn(SAMPLES, wanted) ? wanted : 'mixedYear';

/** Marks the demo as one, and leads to its other invented journals. */
export function DemoBanner() {
  const texts = TEXTS[useWording().language];
  return (
    <>
      {texts.mark}
      {Object.keys(SAMPLES).map(name => (
        <a key={name} href={name === chosenSample ? undefined : `?journal=${name}`} style={LINK}>
          {texts[name]}
        </a>
      ))}
    </>
  );
}

const LINK = {display: 'inline-block', marginLeft: 8, color: 'inherit'};
