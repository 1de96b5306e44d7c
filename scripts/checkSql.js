/**
 * Usage: checkSql.js SQLITE3_PATH SQL_LOG_PATH
 * Runs the migrations, then every statement that the Jest tests logged, on an old sqlite3 shell.
 */

import { spawnSync } from 'child_process';
import fs from 'fs';
import { MIGRATIONS } from '../src/Database/migrations';

const SCHEMA_OR_TRANSACTION_PATTERN =
  /^(CREATE|ALTER|DROP|BEGIN|COMMIT|ROLLBACK)/;

const [shellPath, logPath] = process.argv.slice(2);
const loggedStatements = fs
  .readFileSync(logPath, 'utf8')
  .trim()
  .split('\n')
  .map(line => JSON.parse(line));
const queries = [...new Set(loggedStatements)].filter(
  sql => !SCHEMA_OR_TRANSACTION_PATTERN.test(sql),
);
// The shell cannot bind parameters, so each takes a literal.
const statements = [
  ...MIGRATIONS.flat(),
  ...queries.map(sql =>
    sql
      .replace(/\?\d*/g, "'1'")
      .replace(/^INSERT INTO/, 'INSERT OR IGNORE INTO'),
  ),
];

const { status } = spawnSync(shellPath, [':memory:'], {
  input: statements.map(sql => `${sql};\n`).join(''),
  stdio: ['pipe', 'ignore', 'inherit'],
});
console.log(
  `${statements.length} statements ran ${
    status === 0 ? 'without' : 'with'
  } errors.`,
);
process.exitCode = status === 0 ? 0 : 1;
