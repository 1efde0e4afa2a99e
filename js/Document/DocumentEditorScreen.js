import {TextBox, useWording} from '../controls';
import {Editor, FIELD_TYPES, useFormValue} from '../controls/form';
import {documentTitle} from '../journal/kinds/document';
import {LinkInput} from './Partials/LinkInput';
import {PagesInput} from './PictureInput';

const linkOf = document =>
  document?.linkedType && document.linkedId ? {kind: document.linkedType, id: document.linkedId} : null;

async function save(writer, {link, ...document}) {
  // A draft can outlive what it was linked to.
  const linked = link && (await writer.get(link.kind, link.id));
  return writer.save('document', {...document, linkedType: linked ? link.kind : null, linkedId: linked?.id ?? null});
}

/** Left empty, it shows what the document is called after, if anything. */
function TitleInput(props) {
  const wording = useWording();
  const namedAfter = useFormValue('namedAfter').value;
  return <TextBox placeholder={namedAfter ? documentTitle({namedAfter}, wording) : undefined} {...props} />;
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
        {name: 'title', type: {...FIELD_TYPES.text, Input: TitleInput}, label: t('document.title')},
        {name: 'link', type: {...FIELD_TYPES.choice, Input: LinkInput}, label: t('document.link')},
      ]}
      toValues={stored => ({link: linkOf(stored), namedAfter: stored?.namedAfter})}
      save={save}
    />
  );
}
