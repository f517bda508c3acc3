import { createServer } from "node:http";
import type { DestinationStream } from "pino";
import type { OpenDatabase } from "@/server/database/database";
import { openDatabase } from "@/server/database/open";
import type { Context, Feature, FeatureFactory } from "@/server/feature";
import { featureSettings, productFeatures } from "@/server/features";
import { healthFeature } from "@/server/health/handlers";
import { createApp, type AppOptions } from "@/server/http/app";
import { drain, listen } from "@/server/http/listen";
import { dropClosedWindows } from "@/server/limits/rate";
import { createLog } from "@/server/log";
import {
  readSettings,
  settingsSchema,
  type Environment,
} from "@/server/settings";
import type { Route } from "@/shared/api/route";

export interface ServerOptions extends AppOptions {
  env: Environment;
  /** Used instead of the database that the settings name. */
  database?: OpenDatabase;
  extraFeatures?: FeatureFactory[];
  logTo?: DestinationStream;
}

export interface RunningServer {
  url: string;
  context: Context;
  routes: Route[];
  sweep(now: Date): Promise<void>;
  stop(): Promise<void>;
}

const sweepEveryMs = 5 * 60_000;
const tidyEveryMs = 60 * 60_000;
/** Longer than a proxy's own idle limit, so it never reuses a connection that we are closing. */
const keepAliveTimeout = 75_000;

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const { env, extraFeatures = [] } = options;
  const settings = readSettings(settingsSchema, env);
  for (const schema of featureSettings) readSettings(schema, env);
  const log = createLog(settings.LOG_LEVEL, options.logTo);
  const { db, tidy, close } =
    options.database ?? (await openDatabase(settings, log));
  const http = createServer({ keepAliveTimeout });
  const features: Feature[] = [];
  let url = "";
  const context: Context = {
    db,
    log,
    settings,
    env,
    publicUrl: () => settings.PUBLIC_URL ?? url,
    localUrl: () => url,
  };
  const warn = (err: unknown): void => log.warn({ err }, "housekeeping failed");
  const timers = [
    setInterval(() => sweep(new Date()), sweepEveryMs),
    setInterval(() => tidy?.().catch(warn), tidyEveryMs),
  ];

  async function sweep(now: Date): Promise<void> {
    await dropClosedWindows(db, now).catch(warn);
    for (const feature of features) await feature.sweep?.(now).catch(warn);
  }

  async function stop(): Promise<void> {
    timers.forEach(clearInterval);
    try {
      await Promise.all([
        drain(http),
        ...features.map((feature) => feature.stop?.()),
      ]);
      await Promise.all(features.map((feature) => feature.close?.()));
    } finally {
      await close();
    }
  }

  try {
    for (const create of [...productFeatures, ...extraFeatures])
      features.push(create(context));
    features.push(healthFeature(context, features));
    const handlers = features.flatMap((feature) => feature.handlers);
    http.on("request", createApp(context, handlers, options));
    url = await listen(http, settings.HOST, settings.PORT);
    for (const feature of features) await feature.start?.();
    return {
      url,
      context,
      routes: handlers.map(({ route }) => route),
      sweep,
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
