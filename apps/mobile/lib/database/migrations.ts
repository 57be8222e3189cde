/**
 * The SQLite schema. A released script never changes: append another. A script that adds a synced column also
 * deletes the `cursor` row of `app_state`, so that the next pull fills the column.
 *
 * Columns carry the API's field names, so a row is a record. Children have no foreign key, because a sync page can
 * hold a ride before its horse.
 */
const CREATE_TABLES = `
  CREATE TABLE horses (
    id TEXT PRIMARY KEY, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, searchText TEXT NOT NULL,
    name TEXT NOT NULL, breed TEXT, color TEXT, heightHands REAL, weightKg REAL, birthYear INTEGER,
    ownership TEXT, feed TEXT, tack TEXT, photoUri TEXT, sex TEXT, registeredName TEXT, microchip TEXT,
    passportNumber TEXT, insurer TEXT, medicalAlerts TEXT, archiveReason TEXT
  );

  CREATE TABLE providers (
    id TEXT PRIMARY KEY, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, searchText TEXT NOT NULL,
    name TEXT NOT NULL, role TEXT NOT NULL, phone TEXT, email TEXT, notes TEXT
  );

  CREATE TABLE rides (
    id TEXT PRIMARY KEY, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, searchText TEXT NOT NULL,
    horseId TEXT NOT NULL, startedAt TEXT NOT NULL, durationMin INTEGER NOT NULL, discipline TEXT NOT NULL,
    disciplineKey TEXT NOT NULL, rating INTEGER NOT NULL, isCompetition INTEGER NOT NULL, placing TEXT, notes TEXT
  );
  -- The trailing columns let ride totals be read from the index alone.
  CREATE INDEX rides_by_time ON rides (startedAt, id, durationMin, rating, isCompetition);
  CREATE INDEX rides_by_horse ON rides (horseId, startedAt, id, durationMin, rating, isCompetition);

  CREATE TABLE health_events (
    id TEXT PRIMARY KEY, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, searchText TEXT NOT NULL,
    horseId TEXT NOT NULL, type TEXT NOT NULL, date TEXT NOT NULL, providerId TEXT, cost REAL, shoeType TEXT,
    vaccineName TEXT, lotNumber TEXT, product TEXT, eggsPerGram INTEGER, weightKg REAL, nextDueDate TEXT,
    followUpDone INTEGER NOT NULL, completesFollowUp INTEGER NOT NULL, notes TEXT
  );
  CREATE INDEX health_events_by_date ON health_events (date, createdAt, id);
  CREATE INDEX health_events_by_horse ON health_events (horseId, date, createdAt, id);
  CREATE INDEX health_events_by_series ON health_events (horseId, type, date, createdAt, id);
  CREATE INDEX health_events_by_type ON health_events (type, date, createdAt, id);
  CREATE INDEX health_events_by_provider ON health_events (providerId, date, createdAt, id);

  -- These two find the few events that decide a series' open follow-ups, however long the series is.
  CREATE INDEX health_events_by_kind ON health_events
    (horseId, type, coalesce(vaccineName, ''), completesFollowUp, nextDueDate IS NULL, date);
  CREATE INDEX health_events_with_follow_up ON health_events
    (horseId, type, coalesce(vaccineName, ''), max(date, nextDueDate))
    WHERE nextDueDate IS NOT NULL AND NOT followUpDone;

  -- open_follow_ups caches a result per horse and type. The triggers record which need it computed again.
  CREATE TABLE open_follow_ups (horseId TEXT, type TEXT, eventId TEXT, PRIMARY KEY (horseId, type, eventId));
  CREATE TABLE stale_series (horseId TEXT, type TEXT, PRIMARY KEY (horseId, type));
  CREATE TRIGGER mark_series_on_insert AFTER INSERT ON health_events BEGIN
    INSERT INTO stale_series VALUES (new.horseId, new.type) ON CONFLICT DO NOTHING;
  END;
  CREATE TRIGGER mark_series_on_update AFTER UPDATE ON health_events BEGIN
    INSERT INTO stale_series VALUES (old.horseId, old.type), (new.horseId, new.type) ON CONFLICT DO NOTHING;
  END;
  CREATE TRIGGER mark_series_on_delete AFTER DELETE ON health_events BEGIN
    INSERT INTO stale_series VALUES (old.horseId, old.type) ON CONFLICT DO NOTHING;
  END;

  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT, target TEXT NOT NULL, targetId TEXT NOT NULL, parentId TEXT,
    payload TEXT, clockOffsetMs INTEGER NOT NULL DEFAULT 0, previousUpdatedAt TEXT, refusal TEXT,
    isRequeued INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX outbox_by_target ON outbox (targetId, sequence);
  CREATE INDEX outbox_by_parent ON outbox (parentId);
  CREATE INDEX outbox_settings ON outbox (sequence) WHERE target = 'setting';
  CREATE INDEX outbox_refused ON outbox (refusal) WHERE refusal IS NOT NULL;

  -- The server's version of each record that has outbox entries, for discarding a refused edit.
  CREATE TABLE server_versions (id TEXT PRIMARY KEY, record TEXT NOT NULL);
  -- Deleted records, for deleting them again on a server that was restored from a backup.
  CREATE TABLE tombstones (id TEXT PRIMARY KEY, recordType TEXT NOT NULL);
  CREATE TABLE app_state (key TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE file_uploads (id TEXT PRIMARY KEY, contentType TEXT NOT NULL, fileName TEXT, refusal TEXT);
  CREATE TABLE assistant_messages (
    id TEXT PRIMARY KEY, horseId TEXT, role TEXT NOT NULL, text TEXT NOT NULL, details TEXT, createdAt TEXT NOT NULL
  )
`;

export const MIGRATIONS = [CREATE_TABLES];
