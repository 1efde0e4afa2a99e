import {useState} from 'react';
import {Button} from './Button';
import {useJournal, useWording} from './services';
import {Text} from './Text';

const PAGE = 10;

/** The newest records that match `filter`, and a button for earlier ones. `children(record)` shows each. */
export function LatestRecords({kind, filter, empty, children, testID}) {
  const {t} = useWording();
  const [count, setCount] = useState(PAGE);
  const records = useJournal(['latestRecords', kind, filter, count], journal =>
    journal.list(kind, {...filter, newestFirst: true, limit: count + 1}),
  );
  if (!records) return null;
  if (records.length === 0) {
    return (
      <Text tone="muted" centered>
        {empty}
      </Text>
    );
  }
  return (
    <>
      {records.slice(0, count).map(children)}
      {records.length > count && (
        <Button
          look="secondary"
          label={t('records.earlier')}
          onPress={() => setCount(count + 2 * PAGE)}
          testID={`${testID}.earlier`}
        />
      )}
    </>
  );
}
