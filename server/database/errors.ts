import { DrizzleQueryError } from "drizzle-orm";

/** SQLSTATE codes, or the class that they begin with. */
const states = {
  /** Such as a NUL character. */
  unstorableValue: "22",
  missingReference: "23503",
  deadlock: "40P01",
};

export function failedWith(
  error: unknown,
  state: keyof typeof states,
): boolean {
  return (
    error instanceof DrizzleQueryError &&
    String(Object(error.cause).code).startsWith(states[state])
  );
}
