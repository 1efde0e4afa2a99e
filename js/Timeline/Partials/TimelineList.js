// The list is made of pages of whole days, and each reads its own entries while it is near the screen. So however far
// one has scrolled, only a few pages are held in memory, and only those are read again after a change.
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useJournal, useToday, useWording} from '../../controls';
import {readTimeline} from '../../journal/timeline';
import {addDays, OPEN_END} from '../../utilities/days';
import {joinFilled} from '../../utilities/text';
import {searchableLabels} from '../searchableLabels';
import {TimelineRow} from './TimelineRow';
import {usePageWindow} from './usePageWindow';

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
function TimelinePage({filter, filterKey, before, next, height, onHeight, onNext, empty}) {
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

  if (!page) return <View style={{height}} />;
  if (isFirst && page.entries.length === 0) return page.filterKey === filterKey && empty;
  return (
    <View key="read" onLayout={({nativeEvent}) => onHeight(nativeEvent.layout.height)}>
      <Rows entries={page.entries} />
    </View>
  );
}

export function TimelineList({filter, header, empty}) {
  const filterKey = JSON.stringify(filter);
  const [found, setFound] = useState(null);
  const starts = found?.filterKey === filterKey ? found.starts : [OPEN_END];
  const continueAt = (index, next) =>
    setFound({filterKey, starts: [...starts.slice(0, index + 1), ...(next ? [next] : [])]});
  const {first, end, above, below, heightOf, measure, onScroll} = usePageWindow(starts);
  const list = useRef(null);
  // On leaving a filter only: on mounting, it would force a layout for nothing.
  useEffect(() => () => list.current?.scrollTo({y: 0, animated: false}), [filterKey]);

  const pageAt = (before, index) => (
    <TimelinePage
      key={before}
      {...{filter, filterKey, before, empty}}
      next={starts[index + 1] ?? null}
      height={heightOf(before)}
      onHeight={height => measure(before, height)}
      onNext={next => continueAt(index, next)}
    />
  );
  return (
    <ScrollView
      ref={list}
      onScroll={onScroll}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      testID="timeline.list">
      {header}
      <View style={{paddingTop: above, paddingBottom: below}}>
        {starts.slice(first, end).map((before, index) => pageAt(before, first + index))}
      </View>
    </ScrollView>
  );
}
