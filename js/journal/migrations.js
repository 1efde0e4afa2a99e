// Migration n takes a database from version n - 1 to n. A released one never changes: add another.
// Each step is one SQL statement, because phones run only the first of a string, or a function of the connection.
export const MIGRATIONS = [
  [
    `CREATE TABLE record (
      kind TEXT NOT NULL, id TEXT NOT NULL, data TEXT NOT NULL,
      day TEXT NOT NULL, last_day TEXT NOT NULL, instant INTEGER NOT NULL, parent_id TEXT, topic TEXT,
      PRIMARY KEY (kind, id)
    ) STRICT`,
    'CREATE INDEX record_by_day ON record (kind, day, instant)',
    'CREATE INDEX record_by_last_day ON record (kind, last_day)',
    'CREATE INDEX record_by_parent ON record (kind, parent_id, day, instant) WHERE parent_id IS NOT NULL',
    'CREATE INDEX record_by_topic ON record (kind, topic, day, instant) WHERE topic IS NOT NULL',
    `CREATE TABLE timeline (
      day TEXT NOT NULL, instant INTEGER NOT NULL, kind TEXT NOT NULL, id TEXT NOT NULL,
      parent_id TEXT, words TEXT NOT NULL, codes TEXT NOT NULL,
      PRIMARY KEY (day, instant, kind, id)
    ) STRICT, WITHOUT ROWID`,
    'CREATE UNIQUE INDEX timeline_by_record ON timeline (kind, id)',
    `CREATE TABLE deletion (
      kind TEXT NOT NULL, id TEXT NOT NULL, deleted_at TEXT NOT NULL, PRIMARY KEY (kind, id)
    ) STRICT, WITHOUT ROWID`,
    'CREATE TABLE local_value (key TEXT PRIMARY KEY, data TEXT NOT NULL) STRICT',
  ],
  [
    `CREATE TABLE undone (
      kind TEXT NOT NULL, id TEXT NOT NULL, stamp INTEGER NOT NULL, PRIMARY KEY (kind, id, stamp)
    ) STRICT, WITHOUT ROWID`,
    `CREATE TABLE unsent (
      position INTEGER PRIMARY KEY AUTOINCREMENT, kind TEXT NOT NULL, id TEXT NOT NULL, UNIQUE (kind, id)
    ) STRICT`,
    'CREATE TABLE overruled (kind TEXT NOT NULL, id TEXT NOT NULL, data TEXT NOT NULL, day TEXT NOT NULL) STRICT',
    'CREATE INDEX overruled_by_record ON overruled (kind, id)',
    'DROP TABLE timeline',
    `CREATE TABLE timeline (
      day TEXT NOT NULL, instant INTEGER NOT NULL, kind TEXT NOT NULL, id TEXT NOT NULL, is_end INTEGER NOT NULL,
      parent_id TEXT, words TEXT NOT NULL, codes TEXT NOT NULL, passed_words TEXT, passed_codes TEXT,
      content TEXT AS (json_array(kind, parent_id, words, codes)),
      PRIMARY KEY (day, instant, kind, id)
    ) STRICT, WITHOUT ROWID`,
    'CREATE UNIQUE INDEX timeline_by_record ON timeline (kind, id, is_end)',
    'CREATE INDEX timeline_by_content ON timeline (content, day)',
    `CREATE INDEX update_by_mark ON record (parent_id, instant)
     WHERE kind = 'symptomUpdate' AND data ->> 'isNewOrWorse'`,
    `CREATE INDEX update_by_intensity ON record (parent_id, data ->> 'intensity' DESC, instant)
     WHERE kind = 'symptomUpdate'`,
    "CREATE INDEX update_by_extent ON record (parent_id, topic DESC, instant) WHERE kind = 'symptomUpdate'",
    async (connection, {isNew, onProgress}) =>
      isNew || (await import('./format1/database')).upgradeDatabase(connection, onProgress),
  ],
];
