import {useWording} from '../controls';
import {NewestFirstScreen} from '../controls/ListScreen';

export function ResultsScreen() {
  const {t} = useWording();
  return (
    <NewestFirstScreen kind="result" title={t('more.results')} icon="clipboard-text-outline" editor="ResultEditor" />
  );
}
