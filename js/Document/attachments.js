// An appointment's or result's editor takes the pages of a new document, and saves both in one transaction.
import {useNavigation} from '@react-navigation/native';
import {Board, useWording} from '../controls';
import {Fields} from '../controls/form';
import {checkedText} from '../controls/form/checkedText';
import {useRecordCards} from '../controls/useRecordList';
import {shortText} from '../journal/fields';
import {PagesInput} from './PictureInput';

export const attachmentFields = t => [
  {name: 'pages', type: PagesInput, label: t('document.attach')},
  {
    name: 'documentTitle',
    type: checkedText(shortText),
    label: t('document.attachedTitle'),
    when: ({pages}) => pages.length > 0,
  },
];

/** Saves the record, and with it a document if pages were added. Left unnamed, that is called `defaultTitle`. */
export async function saveWithAttachment(writer, kind, {pages, documentTitle, ...values}, defaultTitle) {
  const saved = await writer.save(kind, values);
  if (pages.length > 0) {
    const title = documentTitle.trim() || defaultTitle;
    await writer.save('document', {title, pageFiles: pages, linkedType: kind, linkedId: saved.id});
  }
  return saved;
}

function LinkedDocuments({id}) {
  const navigation = useNavigation();
  const open = document => navigation.navigate('DocumentEditor', {id: document.id});
  return useRecordCards('document', {parentId: id}, open).cards;
}

/** `id` is the edited record's, if it has been saved before. */
export function AttachmentsBoard({id}) {
  const {t} = useWording();
  return (
    <Board title={t('more.documents')}>
      {id && <LinkedDocuments id={id} />}
      <Fields fields={attachmentFields(t)} />
    </Board>
  );
}
