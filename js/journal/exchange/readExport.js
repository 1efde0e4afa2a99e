import * as z from 'zod/mini';
import {instantOf, now} from '../../utilities/moments';
import {createPacer} from '../../utilities/pacing';
import {id, moment, oneOf, stamp} from '../fields';
import {FORMAT_1_SCHEMAS, upgradeRecords} from '../format1';
import {KINDS} from '../kinds';
import {withUnknownFields} from '../merging/versions';
import {FORMAT, LISTED_KINDS, MOST_RECORDS, Refusal, refusal, VERSION} from './format';
import {respelled, valueAt, withLocalMoments, withValueAt} from './spelling';

const OLDEST = '1900-01-01T00:00:00+00:00';
const RECORDS_A_STEP = 250;
const DEEPEST = 20;

const marker = fields => z.object({kind: oneOf(Object.keys(KINDS)), id, ...fields});
const MARKERS = {deletions: marker({deletedAt: moment}), undone: marker({stamp})};

const isObject = value => typeof value === 'object' && value !== null && !Array.isArray(value);
const isDeeperThan = (levels, value) =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some(held => isDeeperThan(levels - 1, held)));

function checkHeading(file) {
  if (!isObject(file) || file.format !== FORMAT) throw refusal('notAnExport');
  if (!Number.isInteger(file.version) || file.version < 1) throw refusal('noVersion');
  if (file.version > VERSION) throw refusal('newerVersion');
  // No app wrote other lists into format 1, so there the user is only told of them.
  const unknown = file.version > 1 ? unknownListsIn(file) : [];
  if (unknown.length > 0) throw refusal('unknownLists', {names: unknown.join(', ').slice(0, 100)});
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

function readRecord(kind, written, place, {restoredAt, schemas}) {
  if (!isObject(written) || isDeeperThan(DEEPEST, written)) throw refusal('notARecord', {}, place);
  const {schema, fileSchema = schema, naturalId, ifUndated} = KINDS[kind];
  const values = {
    ...(!written.createdAt && ifUndated?.(written)),
    ...written,
    // Where the natural key decides the id, the file need not give one.
    id: written.id ?? (naturalId && kind),
    createdAt: written.createdAt ?? restoredAt,
    updatedAt: written.updatedAt ?? OLDEST,
  };
  const record = parse(schemas[kind] ?? fileSchema, withLocalMoments(values), place);
  record.id = naturalId?.(record) ?? written.id;
  if (!record.id) throw refusal('noId', {}, place);
  return withUnknownFields(record, written);
}

/** Of two with one id the later stays. If neither is later and they differ, choosing would lose one unnoticed. */
function addOnce(byId, record, place) {
  const {record: other, number} = byId.get(record.id) ?? {};
  const isAsOld = other && instantOf(other.updatedAt) === instantOf(record.updatedAt);
  if (isAsOld && JSON.stringify(record) !== JSON.stringify(other)) throw refusal('twice', {other: number}, place);
  const isLater = !other || instantOf(record.updatedAt) > instantOf(other.updatedAt);
  if (isLater) byId.set(record.id, {record, number: place.number});
}

function readSingles({emergencyInfo, name, profile}, reading) {
  const read = (kind, key, written) => [readRecord(kind, written, {key, kind}, reading)];
  return {
    emergencyInfo: emergencyInfo == null ? [] : read('emergencyInfo', 'emergencyInfo', emergencyInfo),
    profile: name || profile ? read('profile', 'name', {...profile, name}) : [],
  };
}

const KNOWN_KEYS = [...LISTED_KINDS.map(kind => KINDS[kind].list), ...Object.keys(MARKERS), 'emergencyInfo', 'profile'];
const holdsRecords = value => (Array.isArray(value) ? value.length > 0 : Boolean(value?.updatedAt));

/** The names of the file's lists that hold something and are not read, such as a misspelt one. */
export const unknownListsIn = file =>
  Object.keys(file).filter(key => !KNOWN_KEYS.includes(key) && holdsRecords(file[key]));

/**
 * Checks the whole of a parsed journal.json, and gives its contents with every default filled in.
 * Rejects with a Refusal at the first problem.
 */
export async function readExport(file, onProgress = () => {}) {
  checkHeading(file);
  const total = [...LISTED_KINDS, ...Object.keys(MARKERS)].reduce((sum, kind) => sum + listIn(file, kind).length, 0);
  if (total > MOST_RECORDS) throw refusal('tooManyRecords', {most: MOST_RECORDS});

  const reading = {restoredAt: now(), schemas: file.version === 1 ? FORMAT_1_SCHEMAS : {}};
  const pace = createPacer();
  const records = {};
  let done = 0;
  for (const kind of LISTED_KINDS) {
    const key = KINDS[kind].list;
    const byId = new Map();
    for (const [index, written] of listIn(file, kind).entries()) {
      const place = {key, kind, number: index + 1, id: typeof written?.id === 'string' ? written.id : undefined};
      addOnce(byId, readRecord(kind, written, place, reading), place);
      if (++done % RECORDS_A_STEP > 0) continue;
      onProgress(done / total);
      await pace();
    }
    records[kind] = Array.from(byId.values(), ({record}) => record);
  }

  Object.assign(records, readSingles(file, reading));

  const [deletions, undone] = Object.entries(MARKERS).map(([key, schema]) =>
    listIn(file, key).map((written, index) => parse(schema, written, {key, kind: 'deletions', number: index + 1})),
  );
  return {records: file.version === 1 ? await upgradeRecords(records) : records, deletions, undone};
}
