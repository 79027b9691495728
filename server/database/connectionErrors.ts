/** Socket errors, and the SQLSTATE classes for connection exceptions, too many connections and shutdown. */
const CONNECTION_ERROR_CODE =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|08\w{3}|53300|57P0\d)$/;
/** The errors that `pg` raises without a code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)|not currently accepting connections/;

/** Returns whether `error` or one of its causes means that the database is unreachable. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    ('code' in error && CONNECTION_ERROR_CODE.test(String(error.code))) ||
    CONNECTION_ERROR_MESSAGE.test(error.message) ||
    isConnectionError(error.cause)
  );
}

/** Returns the advice for an operator whose database is unreachable, without the password. */
export function describeUnreachableDatabase(databaseUrl: string): string {
  const address = databaseUrl
    .replace(/(\/\/[^:/]*):.*@/, '$1@')
    .replace(/\?.*/, '');
  return `PostgreSQL is unreachable at ${address}. Start it, or set DATABASE_URL in the environment or in .env.`;
}
