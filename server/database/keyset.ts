import type {ListPage, ListQuery} from '@townbell/domain/api/listPage';
import {idSchema, instantSchema} from '@townbell/domain/validation/fields';
import {asc, type Column, desc, type SQL, sql} from 'drizzle-orm';
import * as z from 'zod';

import {createFieldError} from '../http/ApiError';

export interface KeysetOrder {
  /** A non-null text or `instant()` column. */
  sortColumn: Column;
  idColumn: Column;
  direction: 'asc' | 'desc';
}

type SortKey = [sortValue: string | Date, id: string];

interface Keyset {
  /** Selects the rows after the cursor. */
  condition: SQL | undefined;
  orderBy: SQL[];
  /** One more than the page size; the extra row shows that another page follows. */
  rowLimit: number;
  createPage<Row>(
    rows: Row[],
    getSortKey: (row: Row) => SortKey,
  ): ListPage<Row>;
}

function decodeCursor(
  cursor: string,
  {sortColumn, idColumn}: KeysetOrder,
): [string, string] {
  const cursorSchema = z.tuple([
    sortColumn.dataType === 'date'
      ? instantSchema
      : z.string().refine(text => !text.includes('\0')),
    idColumn.columnType === 'PgUUID' ? z.guid() : idSchema,
  ]);
  try {
    return cursorSchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw createFieldError(
      'cursor',
      {code: 'invalid'},
      'cursor must be a nextCursor of this list',
    );
  }
}

function createCursorCondition(cursor: string, order: KeysetOrder): SQL {
  const [sortValue, id] = decodeCursor(cursor, order);
  const operator = sql.raw(order.direction === 'asc' ? '>' : '<');
  return sql`(${order.sortColumn}, ${order.idColumn}) ${operator} (${sortValue}, ${id})`;
}

/** Returns the query parts of one list page. Its cost does not grow with the page's offset. */
export function createKeyset(
  order: KeysetOrder,
  {cursor, limit}: Pick<ListQuery, 'cursor' | 'limit'>,
): Keyset {
  const sortBy = order.direction === 'asc' ? asc : desc;
  return {
    condition:
      cursor === undefined ? undefined : createCursorCondition(cursor, order),
    orderBy: [sortBy(order.sortColumn), sortBy(order.idColumn)],
    rowLimit: limit + 1,
    createPage(rows, getSortKey) {
      const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
      return {
        items: rows.slice(0, limit),
        nextCursor: lastRow
          ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString(
              'base64url',
            )
          : null,
      };
    },
  };
}
