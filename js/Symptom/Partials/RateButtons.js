import {useRef, useState} from 'react';
import {Button, deferred, usePreloaded, useWording} from '../../controls';
import {sameAgain} from '../../journal/symptoms/rounds';
import {regionsInWords, typeInWords} from '../../journal/symptoms/wording';
import {minutesBetween, now} from '../../utilities/moments';
import {joinFilled} from '../../utilities/text';
import {useSaveRating} from './quickSaving';
import {useOpenUpdate} from './useOpenUpdate';

const ChangedSheet = deferred(() => import('./ChangedSheet'), 'ChangedSheet');
const CONFIRMED_MINUTES = 2;

/** Same and Changed for an ongoing symptom, to be put in a row. Either saves with these `circumstances`. */
export function RateButtons({trail, circumstances = [], style, testID}) {
  const wording = useWording();
  const {t} = wording;
  const {symptom, last} = trail;
  const save = useSaveRating(symptom.type);
  const openUpdate = useOpenUpdate(symptom.id);
  const [isChanging, setIsChanging] = useState(false);
  const confirmedId = useRef(null);
  usePreloaded(ChangedSheet);

  async function confirmSame() {
    // Whoever is not sure that the tap was taken will tap again, and that is no new rating.
    if (last.id === confirmedId.current && minutesBetween(last.at, now()) < CONFIRMED_MINUTES) return;
    confirmedId.current = (await save('symptomUpdate', sameAgain(trail, circumstances))).id;
  }
  const name = joinFilled([typeInWords(symptom.type, wording), regionsInWords(last.regions, wording)], ', ');
  const button = (code, onPress) => (
    <Button
      compact
      look="secondary"
      label={t(`symptom.${code}`)}
      aria-label={`${t(`symptom.${code}`)}: ${name}`}
      onPress={onPress}
      style={style}
      testID={`${testID}.${code}`}
    />
  );
  return (
    <>
      {button('same', confirmSame)}
      {button('changed', () => setIsChanging(true))}
      {isChanging && (
        <ChangedSheet
          trail={trail}
          circumstances={circumstances}
          onOpenEditor={openUpdate}
          onClose={() => setIsChanging(false)}
        />
      )}
    </>
  );
}
