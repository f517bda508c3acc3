import compression from "compression";
import express, { type Express, type RequestHandler } from "express";
import type { Context } from "@/server/feature";
import { sendErrors } from "@/server/http/errors";
import { securityHeaders } from "@/server/http/headers";
import type { Handler } from "@/server/http/implement";
import { logRequests } from "@/server/http/request-log";
import { createRouter } from "@/server/http/router";
import { serveWebApp } from "@/server/http/web-app";
import { AppError } from "@/shared/api/error";

export interface AppOptions {
  /** The web export to serve beside the API. */
  webRoot?: string;
  /** Runs before every route. */
  middleware?: RequestHandler[];
}

/** Streams must not be held back, images are compressed already, and the build compresses the web app. */
const compressJson = compression({
  filter: (_req, res) =>
    String(res.getHeader("Content-Type")).startsWith("application/json"),
});

export function createApp(
  { db, log, settings }: Context,
  handlers: Handler[],
  { webRoot, middleware = [] }: AppOptions,
): Express {
  const app = express();
  app.set("trust proxy", settings.TRUSTED_PROXIES);
  app.set("etag", false);
  app.use(
    logRequests(log),
    securityHeaders(!!settings.PUBLIC_URL?.startsWith("https:")),
    ...middleware,
  );
  app.use(compressJson, createRouter(db, handlers));
  if (webRoot) app.use(serveWebApp(webRoot));
  app.use(() => {
    throw new AppError(404, "not_found", "There is no such route.");
  });
  app.use(sendErrors(log));
  return app;
}
