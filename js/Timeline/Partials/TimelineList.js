import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {FlatList} from 'react-native';
import {ListCell} from '../../../src/components/ListCell';
import {ListRows, useToday, useWording} from '../../controls';
import {toggled} from '../../utilities/lists';
import {flatRows} from '../flatRows';
import {useTimeline} from '../useTimeline';
import {DayHeading} from './DayHeading';
import {TimelineRow} from './TimelineRow';

export function TimelineList({filter, header, empty}) {
  const wording = useWording();
  const today = useToday();
  const {pages, setInView} = useTimeline(filter);
  const [openKeys, setOpenKeys] = useState([]);
  const rows = useMemo(() => flatRows(pages, {today, openKeys, wording}), [pages, today, openKeys, wording]);
  // The header counts as the first child.
  const headings = useMemo(() => rows.flatMap(({heading}, index) => (heading ? index + 1 : [])), [rows]);

  const list = useRef(null);
  // On leaving a filter only: on mounting, it would force a layout for nothing.
  useEffect(() => () => list.current?.scrollToOffset({offset: 0, animated: false}), [filter]);

  const toggle = useCallback(key => setOpenKeys(keys => toggled(keys, key)), []);
  const renderRow = useCallback(
    ({item: {heading, entry, group, isOpen}}) =>
      heading ? (
        <DayHeading {...heading} today={today} />
      ) : (
        <TimelineRow {...{entry, group, isOpen}} onToggle={toggle} />
      ),
    [today, toggle],
  );
  const noteView = useCallback(
    ({viewableItems}) => {
      if (viewableItems.length === 0) return;
      const [first, last] = [viewableItems[0].item.page, viewableItems.at(-1).item.page];
      setInView(known => (known.first === first && known.last === last ? known : {first, last}));
    },
    [setInView],
  );

  return (
    <ListRows>
      <FlatList
        ref={list}
        data={rows}
        renderItem={renderRow}
        CellRendererComponent={ListCell}
        stickyHeaderIndices={headings}
        ListHeaderComponent={<>{header}</>}
        ListEmptyComponent={pages.at(-1)?.next === null ? empty(pages[0].filter) : null}
        onViewableItemsChanged={noteView}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        testID="timeline.list"
      />
    </ListRows>
  );
}
