/**
 * A failure with a stable code. The server sends it as `{"error":{"code","message"}}`,
 * and the app translates the code. `status` is 0 where no server answered.
 */
export class AppError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(
    status: number,
    code: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = "AppError";
    this.status = status;
    this.code = code;
  }
}

export function hasCode(error: unknown, ...codes: string[]): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}

/** The code of an error, or the code itself; anything unforeseen is `internal`. */
export function errorCode(error: unknown): string {
  if (typeof error === "string") return error;
  return error instanceof AppError ? error.code : "internal";
}
