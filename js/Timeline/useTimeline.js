import {useIsFocused} from '@react-navigation/native';
import {replaceEqualDeep, useInfiniteQuery} from '@tanstack/react-query';
import {useEffect, useMemo, useRef, useState} from 'react';
import {useJournalOptions, useServices, useWording} from '../controls';
import {readTimeline} from '../journal/timeline';
import {OPEN_END} from '../utilities/days';
import {indexedBy} from '../utilities/lists';
import {searchableLabels} from './searchableLabels';

const AT_THE_TOP = {first: 0, last: 0};
const hasEntries = page => page.entries.length > 0;

/** Whether a page is in view, or no further away than the next one that has entries. */
function nearness(pages, {first, last}) {
  const above = pages.findLastIndex((page, index) => index < first && hasEntries(page));
  const below = pages.findIndex((page, index) => index > last && hasEntries(page));
  return index => index >= above && (below === -1 || index <= below);
}

/**
 * The `pages` for a filter, which follow those that `setInView({first, last})` names. After a write, only the pages
 * near them are read again. The others are marked, and read when they come near.
 */
export function useTimeline(filter) {
  const {language} = useServices();
  const isFocused = useIsFocused();
  const [inView, setInView] = useState(AT_THE_TOP);
  const latestInView = useRef(inView);
  latestInView.current = inView;

  async function readPage(journal, {client, queryKey, pageParam: before}) {
    const {pages = [], pageParams = []} = client.getQueryData(queryKey) ?? {};
    const index = pageParams.indexOf(before);
    const known = pages[index];
    if (known && !nearness(pages, latestInView.current)(index)) return {...known, isOutdated: true};
    const labels = filter.search && searchableLabels(language.i18n);
    const {entries, next} = await readTimeline(journal, {...filter, labels}, before, known?.next);
    // By key and not by place, so that a row that comes or goes does not have all below it drawn again.
    const shown = indexedBy(known?.entries ?? [], ({key}) => key);
    return {filter, next, entries: entries.map(entry => replaceEqualDeep(shown.get(entry.key), entry))};
  }
  const {data, hasNextPage, isFetching, fetchNextPage, refetch} = useInfiniteQuery({
    ...useJournalOptions(['timeline', filter, useWording().language], readPage),
    initialPageParam: OPEN_END,
    getNextPageParam: page => page.next,
    structuralSharing: false,
  });
  const pages = useMemo(() => data?.pages ?? [], [data]);

  useEffect(() => {
    // A further page must not take the place of a reading that is due, or under way: the others would stay old.
    if (isFetching || !isFocused) return;
    const isNear = nearness(pages, inView);
    if (pages.some((page, index) => page.isOutdated && isNear(index))) refetch();
    else if (hasNextPage && isNear(pages.length)) fetchNextPage({cancelRefetch: false});
  }, [pages, inView, isFetching, isFocused, hasNextPage, fetchNextPage, refetch]);
  useEffect(() => () => setInView(AT_THE_TOP), [filter]);

  return {pages, setInView};
}
