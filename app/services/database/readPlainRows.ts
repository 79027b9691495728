interface PreparedSelect<Row> {
  all(): Row[];
  values(): unknown[][];
}

/**
 * Returns what `statement.all()` does, without Drizzle's row mapper, which takes most of the time of a large read when
 * there is no JIT. `selection` is the statement's own, and none of its columns may need decoding, as JSON columns do.
 */
export function readPlainRows<Row>(
  statement: PreparedSelect<Row>,
  selection: Record<keyof Row, unknown>,
): Row[] {
  const fieldNames = Object.keys(selection);
  return statement.values().map(values => {
    const row: Record<string, unknown> = {};
    fieldNames.forEach((fieldName, index) => {
      row[fieldName] = values[index];
    });
    return row as Row;
  });
}
