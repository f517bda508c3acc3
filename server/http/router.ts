import { promisify } from "node:util";
import express, { type RequestHandler, type Router } from "express";
import type { z } from "zod";
import type { Database } from "@/server/database/database";
import { admit } from "@/server/http/access";
import type { Handler } from "@/server/http/implement";
import { localCounter } from "@/server/limits/local-rate";
import { networkOf } from "@/server/limits/network";
import { spend } from "@/server/limits/rate";
import { AppError } from "@/shared/api/error";
import type { Route } from "@/shared/api/route";

const defaultBodyBytes = 64 * 1024;

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const faults = result.error.issues
    .slice(0, 5)
    .map(({ path, message }) => `${path.join(".") || "body"}: ${message}`);
  throw new AppError(400, "invalid_input", faults.join("; ").slice(0, 500));
}

function serve(
  db: Database,
  { route, limits, answer }: Handler,
): RequestHandler {
  const name = `${route.method} ${route.path}`;
  const bodySchema = route.consumes ? undefined : route.body;
  const spendLocally = limits.localRate && localCounter(limits.localRate);
  // Any content type is read as JSON: sessions are bearer tokens, so a forged form gains nothing.
  const readJson = promisify(
    express.json({
      limit: limits.bodyBytes ?? defaultBodyBytes,
      type: () => true,
    }),
  );

  return async (req, res) => {
    res.setHeader("Cache-Control", "no-store");
    // The body is read last, so a caller who is turned away costs no memory.
    const user = await admit(db, route.access, req);
    spendLocally?.(user?.id ?? networkOf(req), Date.now());
    if (limits.rate) {
      await spend(
        db,
        { name, ...limits.rate },
        user ? { userId: user.id } : networkOf(req),
      );
    }
    if (bodySchema) await readJson(req, res);

    const reply = await answer({
      params: route.params && parseInput(route.params, req.params),
      query: route.query && parseInput(route.query, req.query),
      body: bodySchema && parseInput(bodySchema, req.body),
      user,
      req,
      res,
    } as never);

    if (route.produces || res.headersSent) return;
    if (route.reply) res.json(reply);
    else res.status(204).end();
  };
}

export function createRouter(db: Database, handlers: Handler[]): Router {
  const router = express.Router();
  for (const handler of handlers) {
    const { method, path } = handler.route;
    router[method.toLowerCase() as Lowercase<Route["method"]>](
      path,
      serve(db, handler),
    );
  }
  return router;
}
