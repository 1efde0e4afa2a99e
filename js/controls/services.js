import {NavigationContext, NavigationRouteContext} from '@react-navigation/native';
import {
  keepPreviousData,
  notifyManager,
  QueryClient,
  QueryClientProvider,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {createContext, useContext, useEffect, useLayoutEffect, useState, useSyncExternalStore} from 'react';
import {I18nextProvider, useTranslation} from 'react-i18next';
import {ANY_RECORD, createReader} from '../journal/reading';

const ServicesContext = createContext(null);
const WordingContext = createContext(null);

// Nothing is cached once its screen has gone, so no screen ever opens on old data.
const READS = {networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0, throwOnError: true};
const OUTDATED_IN_VIEW = {
  type: 'active',
  predicate: ({state}) => state.status === 'pending' || (state.status === 'success' && state.isInvalidated),
};

// Results that come in together are rendered together.
notifyManager.setScheduler(queueMicrotask);

const sourcesByQuery = new WeakMap();

let begunTogether = null;

/** Reads that begin together end together. A screen is then drawn once, and no board pushes another down. */
async function inStep(reading) {
  if (!begunTogether) Promise.resolve().then(() => (begunTogether = null));
  const readings = (begunTogether ??= []);
  readings.push(reading);
  const result = await reading;
  await Promise.allSettled(readings);
  return result;
}

function readAgain(client, hasChanged) {
  function predicate(query) {
    const sources = sourcesByQuery.get(query);
    // One that has drawn on nothing may have gone through a service.
    return (sources?.size > 0 ? [...sources] : [ANY_RECORD]).some(hasChanged);
  }
  // A first read that is under way would otherwise be kept, though it began before the change.
  client.cancelQueries({predicate});
  return client.invalidateQueries({predicate});
}

function WordingProvider({children}) {
  // Renders again when the language changes. One subscription here is cheaper than one in every tile.
  useTranslation(undefined, {useSuspense: false});
  return <WordingContext value={useServices().language.wording()}>{children}</WordingContext>;
}

export function ServicesProvider({services, children}) {
  const [client] = useState(() => new QueryClient({defaultOptions: {queries: READS}}));
  useEffect(() => {
    const subscriptions = [
      services.journal.onOutdated(hasChanged => readAgain(client, hasChanged)),
      services.opened.subscribe(({isReturn}) => isReturn && readAgain(client, () => true)),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [services, client]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={client}>
        <I18nextProvider i18n={services.language.i18n}>
          <WordingProvider>{children}</WordingProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

export const useServices = () => useContext(ServicesContext);

/** `{t, format, language}` */
export const useWording = () => useContext(WordingContext);

export function useSettings() {
  const {settings} = useServices();
  return useSyncExternalStore(settings.subscribe, settings.get);
}

/** The options of a query that runs `read(journal, context)`. It rests while its screen lies under another. */
export function useJournalOptions(key, read) {
  const {journal} = useServices();
  const navigation = useContext(NavigationContext);
  // Each screen has its own, since that of a covered one may be old.
  const queryKey = [useContext(NavigationRouteContext)?.key, ...key];
  function queryFn(context) {
    const query = context.client.getQueryCache().find({queryKey});
    if (!sourcesByQuery.has(query)) sourcesByQuery.set(query, new Set());
    return inStep(read(createReader(journal.query, sourcesByQuery.get(query)), context));
  }
  return {queryKey, queryFn, enabled: () => navigation?.isFocused() ?? true, placeholderData: keepPreviousData};
}

/**
 * What `read(journal)` gives, read again after each write to something that it has read. `key` lists all else that
 * it depends on. Undefined until the first result; when the key changes, the last result stays until the next is there.
 */
export const useJournal = (key, read) => useQuery(useJournalOptions(key, journal => read(journal))).data;

/** Whether a screen is back in view, and still reading what has changed meanwhile. */
export function useIsBehind(isInView) {
  const client = useQueryClient();
  const [isBehind, setIsBehind] = useState(false);
  if (!isInView && !isBehind) setIsBehind(true);
  useLayoutEffect(() => {
    let isWanted = isInView && isBehind;
    function catchUp() {
      if (!isWanted) return;
      if (client.getQueryCache().findAll(OUTDATED_IN_VIEW).length === 0) setIsBehind(false);
      // Scheduled, so that the screen has been handed its results by then.
      else client.refetchQueries(OUTDATED_IN_VIEW, {cancelRefetch: false}).then(() => notifyManager.schedule(catchUp));
    }
    catchUp();
    return () => void (isWanted = false);
  }, [client, isInView, isBehind]);
  return isInView && isBehind;
}
