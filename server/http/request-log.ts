import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the route's pattern and the outcome: never an address, query, header or body. */
export function logRequests(log: Logger): RequestHandler {
  return (req, res, next) => {
    const start = performance.now();
    res.on("close", () => {
      const route: string | undefined = req.route?.path;
      const isRoutine = (!route || route === "/health") && res.statusCode < 400;
      log[isRoutine ? "debug" : "info"](
        {
          method: req.method,
          route,
          status: res.statusCode,
          ms: Math.round(performance.now() - start),
        },
        "request",
      );
    });
    next();
  };
}
