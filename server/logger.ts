import {DrizzleQueryError} from 'drizzle-orm';
import {type DestinationStream, type Logger, pino} from 'pino';

/** Keeps only what identifies the fault. Query parameters and driver details can hold personal data. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError)
    return {...serializeError(error.cause), query: error.query};
  if (!(error instanceof Error)) return {message: String(error)};
  return {
    type: error.constructor.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Returns a JSON logger. Log an error as `{err: error}`, always with a message of your own. */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
