import { migrateDatabase, MIGRATIONS } from '../../services/database/migrations';
import { getSetting, putSetting } from '../../services/database/settingsRepository';
import { createFakeSqlite } from '../support/createFakeSqlite';
import { flushPromises } from '../support/startDevice';

let sqlite;
let database;

const getSchemaVersion = () => sqlite.query('PRAGMA user_version')[0].user_version;
const readKey = () => database.read((connection) => getSetting(connection, 'key'));
const writeKey = (value) => database.write((connection) => putSetting(connection, 'key', value));

beforeEach(async () => {
  sqlite = createFakeSqlite();
  database = await sqlite.openDatabase();
});

describe('migrateDatabase', () => {
  test.each(MIGRATIONS.map((_sql, index) => index + 1))(
    'upgrades schema version %i and keeps its rows',
    async (schemaVersion) => {
      MIGRATIONS.slice(0, schemaVersion).forEach((sql) => sqlite.query(sql));
      sqlite.query(`PRAGMA user_version = ${schemaVersion}`);
      await writeKey('kept');

      await migrateDatabase(database);

      expect(getSchemaVersion()).toBe(MIGRATIONS.length);
      expect(await readKey()).toBe('kept');
    },
  );

  test('refuses a database from a newer release without changing it', async () => {
    sqlite.query('PRAGMA user_version = 99');

    await expect(migrateDatabase(database)).rejects.toThrow('version 99');

    expect(getSchemaVersion()).toBe(99);
    expect(sqlite.query('SELECT name FROM sqlite_master')).toEqual([]);
  });

  test('leaves no partial schema when a migration fails', async () => {
    sqlite.failWrites(/CREATE TABLE messages/);

    await expect(migrateDatabase(database)).rejects.toThrow('disk is full');

    expect(getSchemaVersion()).toBe(0);
    expect(sqlite.query('SELECT name FROM sqlite_master')).toEqual([]);
  });
});

describe('the queue', () => {
  beforeEach(() => migrateDatabase(database));

  test('hides the rows of a transaction that is later rolled back', async () => {
    const write = database.write(async (connection) => {
      await putSetting(connection, 'key', 'uncommitted');
      await flushPromises();
      throw new Error('Task failed');
    });
    const read = readKey();

    await expect(write).rejects.toThrow('Task failed');
    expect(await read).toBeNull();
  });

  test('runs concurrent writes one after another', async () => {
    const incrementKey = () =>
      database.write(async (connection) =>
        putSetting(connection, 'key', (await getSetting(connection, 'key')) + 1),
      );

    await Promise.all(Array.from({ length: 20 }, incrementKey));

    expect(await readKey()).toBe(20);
  });

  test('accepts writes after a failed commit', async () => {
    sqlite.failWrites();
    await expect(writeKey('first')).rejects.toThrow('disk is full');
    sqlite.restoreWrites();

    await writeKey('second');

    expect(await readKey()).toBe('second');
  });
});
