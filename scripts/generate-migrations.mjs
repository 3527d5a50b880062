// Writes a migration for any schema change, then bundles all migrations as JSON for the app.
import { execSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'src/db/migrations';
const migrationName = process.argv[2] ?? 'initial';

execSync(
  `drizzle-kit generate --dialect sqlite --schema src/db/schema/index.ts --out ${MIGRATIONS_DIRECTORY} --name ${migrationName}`,
  { stdio: 'inherit' },
);

const statements = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map((migration) =>
  migration.sql.map((statement) => statement.replace(/\s+/g, ' ').trim()),
);
writeFileSync(
  `${MIGRATIONS_DIRECTORY}/statements.json`,
  `${JSON.stringify(statements, null, 2)}\n`,
);
