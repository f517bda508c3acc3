import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { failedWith } from "@/server/database/errors";
import { RateLimited } from "@/server/limits/rate";
import { AppError } from "@/shared/api/error";

function explain(error: unknown): AppError {
  if (error instanceof AppError) return error;

  // Rows refer to their account, which can be deleted while a request runs.
  if (failedWith(error, "missingReference")) {
    return new AppError(401, "unauthorized", "The account has been deleted.");
  }
  if (failedWith(error, "unstorableValue")) {
    return new AppError(
      400,
      "invalid_input",
      "The request holds a value that cannot be stored.",
    );
  }

  // Express and its body parser mark the caller's faults with a 4xx status.
  const { status = 500, limit } = Object(error) as {
    status?: number;
    limit?: number;
  };
  if (status === 413 && limit) {
    return new AppError(413, "too_large", `The body is over ${limit} bytes.`);
  }
  if (error instanceof URIError || (Object(error).expose && status < 500)) {
    return new AppError(
      400,
      "invalid_input",
      "The address or the JSON body is malformed.",
    );
  }
  return new AppError(500, "internal", "Something went wrong on the server.");
}

export function sendErrors(log: Logger): ErrorRequestHandler {
  return (err: unknown, req, res, _next) => {
    const { status, code, message } = explain(err);
    if (code === "internal")
      log.error({ err, route: req.route?.path }, "request failed");
    else if (status >= 500 && (err as Error).cause)
      log.warn({ err, route: req.route?.path }, "a service failed");
    if (res.headersSent) {
      res.destroy();
      return;
    }
    if (err instanceof RateLimited) res.set("Retry-After", String(err.seconds));
    res.status(status).type("json").json({ error: { code, message } });
  };
}
