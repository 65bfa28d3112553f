// Phones cannot read the migrations folder, so its statements are bundled as JSON.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const root = join(import.meta.dirname, '..');
const migrations = readMigrationFiles({ migrationsFolder: join(root, 'migrations') }).map(({ sql }) =>
  sql.map((statement) => statement.replace(/\n\t?/g, ' ').trim()),
);
writeFileSync(join(root, 'src/db/migrations.json'), `${JSON.stringify(migrations, null, 2)}\n`);
