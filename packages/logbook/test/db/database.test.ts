import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBroadcast } from '../../src/broadcast.ts';
import { createDatabase } from '../../src/db/database.ts';
import { migrate } from '../../src/db/migrate.ts';
import { isDiskFull } from '../../src/errors.ts';
import { openNodeSqlite } from '../../src/node/sqlite.ts';
import { settingEntries } from '../../src/settings/schema.ts';

async function open() {
  const connection = openNodeSqlite(':memory:');
  await migrate(connection);
  const changes = createBroadcast();
  const topics = [];
  changes.subscribe((topic) => topics.push(topic));
  return { connection, topics, db: createDatabase(connection, changes) };
}

const put = (tx, key, value = 1) => tx.insert(settingEntries).values({ key, value, updatedAtMs: 0 });

test('overlapping transactions and reads do not see or undo each other', async () => {
  const { db, topics } = await open();
  const write = (key, fails) =>
    db.write(async (tx) => {
      await put(tx, key);
      tx.changed(key);
      await new Promise(setImmediate);
      if (fails) throw new Error('Changed my mind.');
    });
  const [, seen] = await Promise.allSettled([
    write('undone', true),
    db.read.select().from(settingEntries).all(),
    write('kept'),
  ]);
  assert.deepEqual(seen.value, []);
  assert.deepEqual(
    (await db.read.select().from(settingEntries)).map(({ key }) => key),
    ['kept'],
  );
  assert.deepEqual(topics, ['kept']);
});

test('a really full database says so, and works again once there is room', async () => {
  const { db, connection } = await open();
  await connection.query('PRAGMA max_page_count = 1', []);
  await assert.rejects(
    db.write((tx) => put(tx, 'large', 'x'.repeat(100_000))),
    isDiskFull,
  );
  await connection.query('PRAGMA max_page_count = 100000', []);
  await db.write((tx) => put(tx, 'large', 'x'.repeat(100_000)));
});

test('a migration that fails leaves the database as it was, and a newer database is refused', async () => {
  const connection = openNodeSqlite(':memory:');
  const first = ['create table rides (name)', "insert into rides values ('kept')"];
  await migrate(connection, [first]);
  await assert.rejects(migrate(connection, [first, ['delete from rides', 'not sql']]), /syntax error/);
  await assert.rejects(migrate(connection, []), { code: 'database-newer' });
  await migrate(connection, [first, ['alter table rides add bike']]);
  assert.deepEqual(await connection.query('select * from rides', []), [['kept', null]]);
});
