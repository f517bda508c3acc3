import express, { type Express } from "express";
import type { Context } from "@/server/feature";
import { sendErrors } from "@/server/http/errors";
import type { Handler } from "@/server/http/implement";
import { createRouter } from "@/server/http/router";
import { serveWebApp } from "@/server/http/web-app";
import { AppError } from "@/shared/api/error";

export function createApp(
  { db, log, settings }: Context,
  handlers: Handler[],
  webRoot?: string,
): Express {
  const app = express();
  app.set("trust proxy", settings.TRUSTED_PROXIES);
  app.set("etag", false);
  app.use(createRouter(db, handlers));
  if (webRoot) app.use(serveWebApp(webRoot));
  app.use(() => {
    throw new AppError(404, "not_found", "There is no such route.");
  });
  app.use(sendErrors(log));
  return app;
}
