import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {REGION_GROUPS} from '../codes/regions';
import {useServices, useWording} from '../controls';
import {readTimeline} from '../journal/timeline';
import {OPEN_END} from '../utilities/days';

/** Every label of the language that is shown, with the codes that it stands for. A group stands for its regions. */
const searchableLabels = t =>
  Object.entries(t('codes', {returnObjects: true})).flatMap(([vocabulary, labels]) =>
    Object.entries(labels).map(([code, label]) => ({
      label,
      codes: ((vocabulary === 'region' && REGION_GROUPS[code]) || [code]).map(one => `${vocabulary}.${one}`),
    })),
  );

/** The entries read so far, undefined before the first page, and a function that reads the next page. */
export function useTimeline(filter) {
  const {journal} = useServices();
  const {t, language} = useWording();
  const {data, hasNextPage, isFetching, fetchNextPage} = useInfiniteQuery({
    queryKey: ['timeline', filter, language],
    queryFn: ({pageParam}) =>
      readTimeline(journal, {...filter, labels: filter.search && searchableLabels(t)}, pageParam),
    initialPageParam: OPEN_END,
    getNextPageParam: page => page.next,
    placeholderData: keepPreviousData,
  });
  const entries = useMemo(() => data?.pages.flatMap(page => page.entries), [data]);
  return {entries, readMore: () => hasNextPage && fetchNextPage({cancelRefetch: !isFetching})};
}
