import {useState} from 'react';
import {Board, Button, ChoiceTiles, useJournal, useWording} from '../../controls';
import {documentTitle} from '../../journal/kinds/document';
import {dayOf} from '../../utilities/moments';
import {joinFilled} from '../../utilities/text';

const AT_A_TIME = 10;

/** The newest documents to tick, whatever the range: an older letter may still matter. */
export function DocumentsBoard({value, onChange}) {
  const {t, format} = useWording();
  const [shown, setShown] = useState(AT_A_TIME);
  const documents = useJournal(['reportDocuments', shown], journal =>
    journal.list('document', {newestFirst: true, limit: shown + 1}),
  );
  if (!documents?.length) return null;
  const options = documents.slice(0, shown).map(({id, createdAt, pageFiles, ...named}) => ({
    value: id,
    label: documentTitle(named, {t}),
    caption: joinFilled([format.day(dayOf(createdAt)), t('document.pageCount', {count: pageFiles.length})]),
  }));
  return (
    <Board title={t('report.builder.documents')}>
      <ChoiceTiles
        multiple
        columns={1}
        label={t('report.builder.documents')}
        options={options}
        value={value}
        onChange={onChange}
        testID="report.document"
      />
      {documents.length > shown && (
        <Button
          look="secondary"
          label={t('report.builder.olderDocuments')}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </Board>
  );
}
