import { DrizzleQueryError } from "drizzle-orm";
import { pino, type DestinationStream, type Logger } from "pino";

/** Keeps what locates a fault. A failed query's message lists its values, which are users' data. */
function describeError(error: unknown): unknown {
  if (error instanceof DrizzleQueryError) {
    return {
      query: error.query.slice(0, 500),
      cause: describeError(error.cause),
    };
  }
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: "code" in error ? error.code : undefined,
    message: error.message,
    stack: error.stack,
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

export function createLog(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
