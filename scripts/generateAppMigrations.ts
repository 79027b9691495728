import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';

import {readMigrationFiles} from 'drizzle-orm/migrator';

const SCHEMA_PATTERN = './app/**/*Tables.ts';
const OUTPUT_DIRECTORY = 'app/services/database/migrations';

execFileSync(
  'drizzle-kit',
  [
    'generate',
    '--dialect=sqlite',
    `--schema=${SCHEMA_PATTERN}`,
    `--out=${OUTPUT_DIRECTORY}`,
    ...process.argv.slice(2),
  ],
  {stdio: 'inherit'},
);

// Metro imports JSON without a plugin, unlike SQL.
const migrations = readMigrationFiles({migrationsFolder: OUTPUT_DIRECTORY}).map(
  migration => migration.sql.map(statement => statement.trim()),
);
writeFileSync(
  `${OUTPUT_DIRECTORY}/statements.json`,
  `${JSON.stringify(migrations, null, 2)}\n`,
);
