import type { Request, Response } from "express";
import type { Rate } from "@/server/limits/rate";
import type { Route, RouteReply, RouteRequest } from "@/shared/api/route";
import type { User } from "@/shared/auth/routes";

/** A request that has passed its route's access check, limits and schemas. */
export type Call<R extends Route> = RouteRequest<R> & {
  user: R["access"] extends "anyone" ? null : User;
  req: Request;
  res: Response;
};

export interface Limits {
  /** Per account, or per network address on a route that is open to anyone. */
  rate?: Rate;
  /** The same, but counted in each server's memory. */
  localRate?: Rate;
  /** The largest JSON body. The default is 64 kB. */
  bodyBytes?: number;
}

export interface Handler {
  route: Route;
  limits: Limits;
  answer(call: never): unknown;
}

/**
 * Gives a declared route its behaviour. What `answer` returns is sent as JSON; a route that
 * `produces` something else writes to `res`, and one that `consumes` something else reads `req`.
 */
export function implement<R extends Route>(
  route: R,
  answer: (call: Call<R>) => RouteReply<R> | Promise<RouteReply<R>>,
  limits: Limits = {},
): Handler {
  return { route, limits, answer };
}
