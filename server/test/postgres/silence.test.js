import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { isOutage } from '../../db/failures.js';
import { runSql } from '../support/postgresCluster.js';
import { lastingDatabase, serverFor } from '../support/setup.js';

const SLOW_FIRST_INDEX = `
  create sequence indexes;
  create function dawdle() returns event_trigger language plpgsql as
    $$ begin if nextval('indexes') = 1 then perform pg_sleep(1.5); end if; end $$;
  create event trigger slow_index on ddl_command_start when tag in ('CREATE INDEX') execute function dawdle()`;

test('the silence limit ends a query, but not a migration that builds an index', async (t) => {
  const { databaseUrl } = await lastingDatabase();
  await runSql(databaseUrl, SLOW_FIRST_INDEX);

  const { service } = await serverFor(t, { settings: { databaseUrl, databaseSilenceMs: 1000 } });

  assert.deepEqual((await runSql(databaseUrl, 'select is_called from indexes')).rows, [{ is_called: true }]);
  await assert.rejects(sql`select pg_sleep(10)`.execute(service.db), isOutage);
});
