import {useQuery} from '@tanstack/react-query';
import {useWording} from './services';

/** The content of the JSON file that `loaders` import for the app's language. Undefined until it is there. */
export function useBundled(name, loaders) {
  const {language} = useWording();
  const queryFn = async () => (loaders ? (await loaders[language]()).default : null);
  return useQuery({queryKey: ['bundled', name, language], queryFn}).data;
}
