import type { SqlConnection } from '@bike/logbook/db/connection';
import { openDatabaseAsync } from 'expo-sqlite';
import { connectionOf } from './sqlite-connection';

export async function openDatabase(name: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name);
  // FULL, because batteries die mid-ride.
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  return connectionOf(database);
}
