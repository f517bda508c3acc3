import type { z } from "@/shared/zod";

/** Who may call a route. `premium` is a student whose entitlement is current. */
export type Access = "anyone" | "user" | "student" | "parent" | "premium";

/** One declaration feeds the server's checks, the app's client and the API reference. */
export interface Route {
  method: "GET" | "POST" | "PUT" | "DELETE";
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The JSON reply. A route with neither this nor `produces` answers 204. */
  reply?: z.ZodType;
  /** The media type of a request that is not JSON. */
  consumes?: string;
  /** The media type of a reply that is not JSON. */
  produces?: string;
}

type Part = "params" | "query" | "body";

/** What a caller passes. */
export type RouteInput<R extends Route> = {
  [P in Part & keyof R]: z.input<R[P]>;
};

/** What a handler receives, once checked. */
export type RouteRequest<R extends Route> = {
  [P in Part & keyof R]: z.output<R[P]>;
};

export type RouteReply<R extends Route> = R extends { reply: infer Schema }
  ? z.output<Schema>
  : void;
