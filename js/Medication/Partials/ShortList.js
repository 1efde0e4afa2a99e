import {useState} from 'react';
import {Button, List, useWording} from '../../controls';

const SHOWN_AT_FIRST = 6;

/** The first few `items` as rows, and a button for the rest. */
export function ShortList({items, rowOf, testID}) {
  const {t} = useWording();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? items : items.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      {items.length > 0 && <List>{shown.map(rowOf)}</List>}
      {shown.length < items.length && (
        <Button
          compact
          look="secondary"
          label={t('medication.showAll', {number: items.length})}
          onPress={() => setShowsAll(true)}
          testID={`${testID}.showAll`}
        />
      )}
    </>
  );
}
