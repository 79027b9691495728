import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

import type pg from 'pg';
import type PgBoss from 'pg-boss';

/** Runs the queries of pg-boss, whose `stop` does not wait for those of its scheduler. */
export class QueryTracker implements PgBoss.Db {
  private readonly pendingQueries = new Set<Promise<unknown>>();

  constructor(private readonly pool: pg.Pool) {}

  executeSql(text: string, values: unknown[]): Promise<pg.QueryResult> {
    const query = this.pool.query(text, values);
    this.pendingQueries.add(query);
    return query.finally(() => this.pendingQueries.delete(query));
  }

  /** Resolves when no query is pending, including those that the result of an earlier one starts. */
  async waitUntilIdle(): Promise<void> {
    do {
      await Promise.allSettled(this.pendingQueries);
      await yieldToEventLoop();
    } while (this.pendingQueries.size > 0);
  }
}
