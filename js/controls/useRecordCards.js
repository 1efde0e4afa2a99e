import {useState} from 'react';
import {withParents} from '../journal/visits';
import {Button} from './Button';
import {DatedCard} from './DatedCard';
import {useJournal, useWording} from './services';

const STEP = 20;

/**
 * `cards` for the records that `journal.list` finds by `filter`, some at a time, with a button for more.
 * `count` is how many are shown, and undefined until they are read.
 */
export function useRecordCards(kind, filter, onPress) {
  const {t} = useWording();
  const [limit, setLimit] = useState(STEP);
  const entries = useJournal(['cards', kind, filter, limit], async journal =>
    withParents(journal, kind, await journal.list(kind, {...filter, limit: limit + 1})),
  );
  const shown = entries?.slice(0, limit);
  const cards = (
    <>
      {shown?.map(entry => (
        <DatedCard
          key={entry.record.id}
          kind={kind}
          {...entry}
          onPress={() => onPress(entry.record)}
          testID={`${kind}.row`}
        />
      ))}
      {entries?.length > limit && (
        <Button
          look="secondary"
          label={t('recordList.more')}
          onPress={() => setLimit(limit + STEP)}
          testID={`${kind}.more`}
        />
      )}
    </>
  );
  return {count: shown?.length, cards};
}
