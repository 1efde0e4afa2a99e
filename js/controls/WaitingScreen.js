import {EmptyState} from './EmptyState';
import {Screen} from './Screen';
import {useWording} from './services';

/** Stands in for a record's screen until the record is read, and once it has been deleted, as another phone may do. */
export function WaitingScreen({title, isDeleted}) {
  const {t} = useWording();
  return <Screen title={title}>{isDeleted && <EmptyState icon="delete-outline" title={t('editor.deleted')} />}</Screen>;
}
