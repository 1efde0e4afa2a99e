import {useWording} from '../controls';
import {Editor, FIELD_TYPES} from '../controls/form';
import {LinkInput} from './Partials/LinkInput';
import {PagesInput} from './PictureInput';

const linkOf = document =>
  document?.linkedType && document.linkedId ? {kind: document.linkedType, id: document.linkedId} : null;

async function save(writer, {link, ...document}) {
  // A draft can outlive what it was linked to.
  const linked = link && (await writer.get(link.kind, link.id));
  return writer.save('document', {...document, linkedType: linked ? link.kind : null, linkedId: linked?.id ?? null});
}

export function DocumentEditorScreen({route}) {
  const {t} = useWording();
  return (
    <Editor
      kind="document"
      id={route.params?.id}
      title={t('codes.kind.document')}
      fields={[
        {name: 'pageFiles', type: PagesInput, label: t('document.pages')},
        {name: 'title', label: t('document.title')},
        {name: 'link', type: {...FIELD_TYPES.choice, Input: LinkInput}, label: t('document.link')},
      ]}
      toValues={stored => ({link: linkOf(stored)})}
      save={save}
    />
  );
}
