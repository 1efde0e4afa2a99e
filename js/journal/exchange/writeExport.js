import {chunked} from '../../utilities/lists';
import {now} from '../../utilities/moments';
import {KINDS} from '../kinds';
import {countRecords, FORMAT, LISTED_KINDS, MOST_RECORDS, refusal, VERSION} from './format';

const RECORDS_A_PIECE = 250;

function* listPieces(key, list) {
  yield `,\n"${key}": [`;
  for (const [index, chunk] of chunked(list, RECORDS_A_PIECE).entries()) {
    yield `${index > 0 ? ',' : ''}\n${chunk.map(record => JSON.stringify(record)).join(',\n')}`;
  }
  yield '\n]';
}

/** The text of journal.json, one record a line, in pieces small enough to be packed without holding up the screen. */
export function* exportPieces({records, deletions, undone}) {
  if (countRecords({records}) + deletions.length + undone.length > MOST_RECORDS) {
    throw refusal('tooManyRecords', {most: MOST_RECORDS});
  }
  const [{name, ...profile} = {}] = records.profile;
  const [emergencyInfo] = records.emergencyInfo;
  const heading = {format: FORMAT, version: VERSION, exportedAt: now(), emergencyInfo, name};
  yield JSON.stringify(name === undefined ? heading : {...heading, profile}).slice(0, -1);
  for (const kind of LISTED_KINDS) yield* listPieces(KINDS[kind].list, records[kind]);
  yield* listPieces('deletions', deletions);
  yield* listPieces('undone', undone);
  yield '}\n';
}
