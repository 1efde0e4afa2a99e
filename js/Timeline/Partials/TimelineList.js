// The list's items are pages of whole days, and each reads its own entries while it is near the screen. So however far
// one has scrolled, only a few pages are held in memory, and only those are read again after a change.
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {FlatList, View} from 'react-native';
import {useJournal, useToday, useWording} from '../../controls';
import {readTimeline} from '../../journal/timeline';
import {addDays, OPEN_END} from '../../utilities/days';
import {joinFilled} from '../../utilities/text';
import {searchableLabels} from '../searchableLabels';
import {TimelineRow} from './TimelineRow';

const USUAL_HEIGHT = 1000;

function Rows({entries}) {
  const {t, format} = useWording();
  const today = useToday();
  const nearDays = {[today]: t('tab.today'), [addDays(today, -1)]: t('common.yesterday')};
  return entries.map((entry, index) => {
    const {key, day} = entry;
    const heading = day !== entries[index - 1]?.day && joinFilled([nearDays[day], format.longDay(day)]);
    return <TimelineRow key={key} entry={entry} heading={heading} />;
  });
}

/** The days before `before`. Once the following page is known to begin at `next`, this one always ends there. */
function TimelinePage({filter, filterKey, before, next, heights, onNext, empty}) {
  const {t} = useWording();
  const isFirst = before === OPEN_END;
  const page = useJournal(['timeline', filterKey, before], async journal => {
    const wanted = {...filter, labels: filter.search && searchableLabels(t)};
    const known = next && (await readTimeline(journal, wanted, before, next));
    // A first page that has lost all its entries starts afresh, or an emptied journal would not say so.
    const isKept = known && (known.entries.length > 0 || !isFirst);
    return {filterKey, ...(isKept ? known : await readTimeline(journal, wanted, before))};
  });
  const report = useEffectEvent(() => page?.filterKey === filterKey && page.next !== next && onNext(page.next));
  useEffect(() => void report(), [page]);

  if (!page) return <View style={{height: heights.get(before) ?? USUAL_HEIGHT}} />;
  if (isFirst && page.entries.length === 0) return page.filterKey === filterKey && empty;
  return (
    <View onLayout={({nativeEvent}) => heights.set(before, nativeEvent.layout.height)}>
      <Rows entries={page.entries} />
    </View>
  );
}

export function TimelineList({filter, header, empty}) {
  const filterKey = JSON.stringify(filter);
  const heights = useRef(new Map()).current;
  const [found, setFound] = useState(null);
  const starts = found?.filterKey === filterKey ? found.starts : [OPEN_END];
  const continueAt = (index, next) =>
    setFound({filterKey, starts: [...starts.slice(0, index + 1), ...(next ? [next] : [])]});
  const list = useRef(null);
  useEffect(() => void list.current.scrollToOffset({offset: 0, animated: false}), [filterKey]);
  return (
    <FlatList
      ref={list}
      data={starts}
      keyExtractor={before => before}
      renderItem={({item: before, index}) => (
        <TimelinePage
          {...{filter, filterKey, before, heights, empty}}
          next={starts[index + 1] ?? null}
          onNext={next => continueAt(index, next)}
        />
      )}
      ListHeaderComponent={header}
      initialNumToRender={1}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      testID="timeline.list"
    />
  );
}
