// Stands in for expo-sqlite, on real SQLite: jest.mock('expo-sqlite', () => require('./support/expo-sqlite'))
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Platform } from 'react-native';

export const defaultDatabaseDirectory = mkdtempSync(join(tmpdir(), 'bike-sqlite-'));

afterAll(() => rmSync(defaultDatabaseDirectory, { recursive: true, force: true }));

export async function openDatabaseAsync(name, _options, directory = defaultDatabaseDirectory) {
  return wrap(new Sqlite(join(directory, name)));
}

export async function deserializeDatabaseAsync(bytes) {
  return wrap(new Sqlite(Buffer.from(bytes)));
}

function wrap(database) {
  return {
    execAsync: async (sql) => void database.exec(sql),
    closeAsync: async () => void database.close(),
    async prepareAsync(sql) {
      const statement = database.prepare(sql);
      let hasFailed = false;
      return {
        async executeForRawResultAsync(values) {
          // Android binds a whole number as an integer, which changes how SQLite divides.
          const params = values.map((value) =>
            Platform.OS === 'android' && Number.isSafeInteger(value) ? BigInt(value) : value,
          );
          try {
            const rows = statement.reader ? statement.raw().all(params) : (statement.run(params), []);
            return { getAllAsync: async () => rows };
          } catch (error) {
            hasFailed = true;
            throw new Error(error.message, { cause: error });
          }
        },
        async finalizeAsync() {
          if (hasFailed) throw new Error('Error finalizing statement');
        },
      };
    },
  };
}
