import {useState} from 'react';
import {withParents} from '../journal/entries';
import {BelowTheFold} from './BelowTheFold';
import {Button} from './Button';
import {RecordCard} from './Card';
import {List} from './List';
import {useJournal, useWording} from './services';

const STEP = 20;
const IN_VIEW = 10;

/**
 * The `entries` (`{record, parent}`) that `journal.list` finds by `filter`, some at a time, and undefined until they
 * are read. `moreButton` is there while there are more.
 */
export function useRecordList(kind, filter) {
  const {t} = useWording();
  const [limit, setLimit] = useState(STEP);
  const found = useJournal(['recordList', kind, filter, limit], async journal =>
    withParents(journal, kind, await journal.list(kind, {...filter, limit: limit + 1})),
  );
  const moreButton = found?.length > limit && (
    <Button look="secondary" label={t('records.more')} onPress={() => setLimit(limit + STEP)} testID={`${kind}.more`} />
  );
  return {entries: found?.slice(0, limit), moreButton};
}

/** The same as dated `cards`, with their `count`. */
export function useRecordCards(kind, filter, onPress) {
  const {entries, moreButton} = useRecordList(kind, filter);
  const rows = entries?.map(entry => (
    <RecordCard
      dated
      key={entry.record.id}
      kind={kind}
      {...entry}
      onPress={() => onPress(entry.record)}
      testID={`${kind}.row`}
    />
  ));
  const cards = (
    <>
      {rows?.length > 0 && (
        <List>
          {rows.slice(0, IN_VIEW)}
          <BelowTheFold>{rows.slice(IN_VIEW)}</BelowTheFold>
        </List>
      )}
      {moreButton}
    </>
  );
  return {count: entries?.length, cards};
}
