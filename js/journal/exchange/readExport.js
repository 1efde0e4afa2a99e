import * as z from 'zod';
import {now} from '../../utilities/moments';
import {createPacer} from '../../utilities/pacing';
import {id, moment, oneOf} from '../fields';
import {KINDS} from '../kinds';
import {FORMAT, LISTED_KINDS, MOST_RECORDS, Refusal, refusal, VERSION} from './format';
import {leadOver} from './precedence';
import {respelled, valueAt, withLocalMoments, withValueAt} from './spelling';

const OLDEST = '1900-01-01T00:00:00+00:00';
const RECORDS_A_STEP = 250;

const deletion = z.object({kind: oneOf(Object.keys(KINDS)), id, deletedAt: moment});
const isObject = value => typeof value === 'object' && value !== null && !Array.isArray(value);

function checkHeading(file) {
  if (!isObject(file) || file.format !== FORMAT) throw refusal('notAnExport');
  if (!Number.isInteger(file.version) || file.version < 1) throw refusal('noVersion');
  if (file.version > VERSION) throw refusal('newerVersion');
}

function listIn(file, kind) {
  const key = KINDS[kind]?.list ?? kind;
  const list = file[key] ?? [];
  if (!Array.isArray(list)) throw refusal('notAList', {}, {key, kind});
  return list;
}

function parse(schema, values, place) {
  const {data, error} = schema.safeParse(values);
  if (!error) return data;
  let mended = values;
  for (const issue of error.issues) {
    const value = valueAt(values, issue.path);
    const meant = respelled(value, issue);
    if (meant !== value) mended = withValueAt(mended, issue.path, meant);
  }
  if (mended !== values) return parse(schema, mended, place);
  const [{path, message, values: allowed}] = error.issues;
  throw new Refusal(message, {...place, field: path, value: valueAt(values, path), allowed});
}

// A record may name a picture as it lies in the zip.
const bareName = path => (typeof path === 'string' ? path.replace(/^files\//, '') : path);

function readRecord(kind, written, place, restoredAt) {
  if (!isObject(written)) throw refusal('notARecord', {}, place);
  const {schema, naturalId} = KINDS[kind];
  const values = {
    ...written,
    // Where the natural key decides the id, the file need not give one.
    id: written.id ?? (naturalId && kind),
    createdAt: written.createdAt ?? restoredAt,
    updatedAt: written.updatedAt ?? OLDEST,
  };
  if (Array.isArray(values.pageFiles)) values.pageFiles = values.pageFiles.map(bareName);
  if (values.photoPath) values.photoPath = bareName(values.photoPath);

  const record = parse(schema, withLocalMoments(values), place);
  record.id = naturalId?.(record) ?? written.id;
  if (!record.id) throw refusal('noId', {}, place);
  return record;
}

/** Of two with one id the later stays. If neither is later and they differ, choosing would lose one unnoticed. */
function keepLater(byId, record, place) {
  const other = byId.get(record.id);
  const lead = other ? leadOver(place.kind, record, other.record) : 1;
  if (lead > 0) byId.set(record.id, {record, number: place.number});
  else if (lead === 0 && JSON.stringify(record) !== JSON.stringify(other.record)) {
    throw refusal('twice', {other: other.number}, place);
  }
}

function readSingles({emergencyInfo, name, profile}, restoredAt) {
  const read = (kind, key, written) => [readRecord(kind, written, {key, kind}, restoredAt)];
  return {
    emergencyInfo: emergencyInfo == null ? [] : read('emergencyInfo', 'emergencyInfo', emergencyInfo),
    profile: name || profile ? read('profile', 'name', {...profile, name}) : [],
  };
}

/** The names of the file's lists that hold something and are not read, such as a misspelt one. */
export const unknownListsIn = file =>
  Object.keys(file).filter(
    key =>
      Array.isArray(file[key]) &&
      file[key].length > 0 &&
      key !== 'deletions' &&
      !LISTED_KINDS.some(kind => KINDS[kind].list === key),
  );

/**
 * Checks the whole of a parsed journal.json, and gives its contents with every default filled in.
 * Rejects with a Refusal at the first problem.
 */
export async function readExport(file, onProgress = () => {}) {
  checkHeading(file);
  const total = [...LISTED_KINDS, 'deletions'].reduce((sum, kind) => sum + listIn(file, kind).length, 0);
  if (total > MOST_RECORDS) throw refusal('tooManyRecords', {most: MOST_RECORDS});

  const restoredAt = now();
  const pace = createPacer();
  const records = {};
  let done = 0;
  for (const kind of LISTED_KINDS) {
    const key = KINDS[kind].list;
    const byId = new Map();
    for (const [index, written] of listIn(file, kind).entries()) {
      const place = {key, kind, number: index + 1, id: written?.id};
      keepLater(byId, readRecord(kind, written, place, restoredAt), place);
      if (++done % RECORDS_A_STEP > 0) continue;
      onProgress(done / total);
      await pace();
    }
    records[kind] = Array.from(byId.values(), ({record}) => record);
  }

  const deletions = listIn(file, 'deletions').map((written, index) =>
    parse(deletion, written, {key: 'deletions', kind: 'deletions', number: index + 1}),
  );
  return {records: {...records, ...readSingles(file, restoredAt)}, deletions};
}
