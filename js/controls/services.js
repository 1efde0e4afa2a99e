import {keepPreviousData, QueryClient, QueryClientProvider, useQuery} from '@tanstack/react-query';
import {createContext, useContext, useEffect, useState, useSyncExternalStore} from 'react';
import {I18nextProvider, useTranslation} from 'react-i18next';

const ServicesContext = createContext(null);
const WordingContext = createContext(null);

// Nothing is cached once its screen has gone, so no screen ever opens on old data.
const READS = {networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0, throwOnError: true};

function WordingProvider({children}) {
  // Renders again when the language changes. One subscription here is cheaper than one in every tile.
  useTranslation(undefined, {useSuspense: false});
  return <WordingContext value={useServices().language.wording()}>{children}</WordingContext>;
}

export function ServicesProvider({services, children}) {
  const [client] = useState(() => new QueryClient({defaultOptions: {queries: READS}}));
  useEffect(() => {
    async function readAgain() {
      // A first read that is under way would otherwise be kept, though it began before the change.
      await client.cancelQueries();
      await client.invalidateQueries();
    }
    const subscriptions = [
      services.journal.subscribe(readAgain),
      services.opened.subscribe(({isReturn}) => isReturn && readAgain()),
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

/**
 * What `read(journal)` gives, read again after every write. `key` lists all that the read depends on.
 * Undefined until the first result; when the key changes, the last result stays until the next is there.
 */
export function useJournal(key, read) {
  const {journal} = useServices();
  return useQuery({queryKey: key, queryFn: () => read(journal), placeholderData: keepPreviousData}).data;
}
