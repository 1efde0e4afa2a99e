// An appointment's or result's editor takes pages too, and saves them with it in one transaction.
import {useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {Board, ChoiceTiles, Labelled, useJournal, useWording} from '../controls';
import {Field} from '../controls/form';
import {checkedText} from '../controls/form/checkedText';
import {useRecordCards} from '../controls/useRecordList';
import {shortText} from '../journal/fields';
import {documentTitle, nameTakenFrom, PAGE_LIMIT} from '../journal/kinds/document';
import {PagesInput} from './PictureInput';

const NEW = 'new';

export const attachmentFields = t => [
  {name: 'pages', type: PagesInput, label: t('document.attach')},
  {
    name: 'documentTitle',
    type: checkedText(shortText),
    label: t('document.attachedTitle'),
    when: ({pages, addTo}) => pages.length > 0 && [null, NEW].includes(addTo),
  },
  {name: 'addTo', type: 'choice'},
];

const linkedDocuments = (reader, id) => reader.list('document', {parentId: id, newestFirst: true});
const hasRoom = (document, pages) => document.pageFiles.length + pages.length <= PAGE_LIMIT;

/** The document that the pages go into, or none for a new one. Until the user chooses or names one, it is the newest. */
function destinationOf(documents, {pages, addTo, documentTitle: typedTitle}) {
  const wanted = addTo ?? (typedTitle ? NEW : documents[0]?.id);
  return documents.find(document => document.id === wanted && hasRoom(document, pages));
}

export async function saveWithAttachment(writer, kind, values) {
  const {pages, documentTitle: typedTitle, addTo, ...record} = values;
  const saved = await writer.save(kind, record);
  if (pages.length === 0) return saved;
  const destination = destinationOf(await linkedDocuments(writer, saved.id), values);
  if (destination) {
    await writer.save('document', {id: destination.id, pageFiles: [...destination.pageFiles, ...pages]});
  } else {
    const name = typedTitle.trim() ? {title: typedTitle} : nameTakenFrom(saved);
    await writer.save('document', {...name, pageFiles: pages, linkedType: kind, linkedId: saved.id});
  }
  return saved;
}

function LinkedDocuments({id}) {
  const navigation = useNavigation();
  const open = document => navigation.navigate('DocumentEditor', {id: document.id});
  return useRecordCards('document', {parentId: id}, open).cards;
}

function Destination({id, titleField}) {
  const wording = useWording();
  const {t} = wording;
  const {values, setFieldValue} = useFormikContext();
  const documents = useJournal(['linkedDocuments', id], journal => (id ? linkedDocuments(journal, id) : []));
  if (!documents) return null;
  const destination = destinationOf(documents, values);
  const options = documents.map(document => ({
    value: document.id,
    label: documentTitle(document, wording),
    ...(hasRoom(document, values.pages)
      ? {caption: t('document.afterPage', {number: document.pageFiles.length})}
      : {caption: t('document.noRoom', {max: PAGE_LIMIT}), disabled: true}),
  }));
  return (
    <>
      {documents.length > 0 && (
        <Labelled label={t('document.addTo')}>
          <ChoiceTiles
            columns={1}
            label={t('document.addTo')}
            options={[...options, {value: NEW, label: t('document.new')}]}
            value={destination?.id ?? NEW}
            onChange={choice => void setFieldValue('addTo', choice)}
            testID="document.addTo"
          />
        </Labelled>
      )}
      {!destination && <Field field={titleField} />}
    </>
  );
}

/** `id` is the edited record's, if it has been saved before. */
export function AttachmentsBoard({id}) {
  const {t} = useWording();
  const {pages} = useFormikContext().values;
  const [pagesField, titleField] = attachmentFields(t);
  return (
    <Board title={t('more.documents')}>
      {id && <LinkedDocuments id={id} />}
      <Field field={pagesField} />
      {pages.length > 0 && <Destination id={id} titleField={titleField} />}
    </Board>
  );
}
