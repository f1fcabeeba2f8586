import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { VENV_BIN_DIRECTORY } from '../../../dev/backend';
import { getUrls } from './urls';

// The server's own driver, so that DATABASE_URL means the same here as there.
const EXECUTE_SQL_SCRIPT =
  'import psycopg, sys; psycopg.connect(sys.argv[1], autocommit=True).execute(sys.argv[2])';

// Events go first: deleting users deadlocks with a worker that is handling one.
const CLEAR_TABLES_SQL = `
  DELETE FROM report_events;
  DELETE FROM users;
  DO $$
  DECLARE table_name text;
  BEGIN
    FOR table_name IN
      SELECT tablename FROM pg_tables
      WHERE schemaname = 'public'
        AND tablename !~ '^(alembic_version|kombu_.*|places|spatial_ref_sys)$'
    LOOP
      EXECUTE format('DELETE FROM %I', table_name);
    END LOOP;
  END $$`;

/** For states that the API cannot produce, such as a report made last week. */
export async function executeSql(sql: string): Promise<void> {
  await promisify(execFile)(path.join(VENV_BIN_DIRECTORY, 'python'), [
    '-c',
    EXECUTE_SQL_SCRIPT,
    getUrls().database,
    sql,
  ]);
}

export function clearTables(): Promise<void> {
  return executeSql(CLEAR_TABLES_SQL);
}
