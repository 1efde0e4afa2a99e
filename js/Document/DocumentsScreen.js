import {useWording} from '../controls';
import {NewestFirstScreen} from '../controls/ListScreen';

export function DocumentsScreen() {
  const {t} = useWording();
  return (
    <NewestFirstScreen
      kind="document"
      title={t('more.documents')}
      icon="file-document-outline"
      editor="DocumentEditor"
    />
  );
}
