import { once } from "node:events";
import { createServer, type Server } from "node:http";
import { isIPv6, type AddressInfo } from "node:net";
import type { DestinationStream } from "pino";
import type { OpenDatabase } from "@/server/database/database";
import { openDatabase } from "@/server/database/open";
import type { Context, Feature, FeatureFactory } from "@/server/feature";
import { productFeatures } from "@/server/features";
import { healthFeature } from "@/server/health/handlers";
import { createApp } from "@/server/http/app";
import { dropClosedWindows } from "@/server/limits/rate";
import { createLog } from "@/server/log";
import {
  readSettings,
  settingsSchema,
  type Environment,
  type Settings,
} from "@/server/settings";
import { SetupError } from "@/server/setup-error";
import type { Route } from "@/shared/api/route";

export interface ServerOptions {
  env: Environment;
  /** The web export to serve beside the API. */
  webRoot?: string;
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
const drainMs = 5_000;

function urlOf(http: Server): string {
  const { address, port } = http.address() as AddressInfo;
  const host = ["0.0.0.0", "::"].includes(address) ? "127.0.0.1" : address;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

async function listen(http: Server, { HOST, PORT }: Settings): Promise<string> {
  await once(http.listen(PORT, HOST), "listening").catch((error: Error) => {
    throw new SetupError(
      `Cannot listen on HOST ${HOST}, PORT ${PORT}: ${error.message}`,
    );
  });
  return urlOf(http);
}

/** Takes no new connections, and gives running requests a moment to finish. */
async function drain(http: Server): Promise<void> {
  const closeIdle = setInterval(() => http.closeIdleConnections(), 20);
  const deadline = setTimeout(() => http.closeAllConnections(), drainMs);
  await new Promise((resolve) => http.close(resolve));
  clearInterval(closeIdle);
  clearTimeout(deadline);
}

async function sweep(
  { db, log }: Context,
  features: Feature[],
  now: Date,
): Promise<void> {
  const results = await Promise.allSettled([
    dropClosedWindows(db, now),
    ...features.map((feature) => feature.sweep?.(now)),
  ]);
  for (const result of results) {
    if (result.status === "rejected")
      log.warn({ err: result.reason }, "housekeeping failed");
  }
}

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const { env, webRoot, extraFeatures = [] } = options;
  const settings = readSettings(settingsSchema, env);
  const log = createLog(settings.LOG_LEVEL, options.logTo);
  const { db, close } = options.database ?? (await openDatabase(settings, log));
  // Longer than a proxy's own idle limit, so it never reuses a connection that we are closing.
  const http = createServer({ keepAliveTimeout: 75_000 });
  const features: Feature[] = [];
  let url = "";
  const context: Context = {
    db,
    log,
    settings,
    env,
    publicUrl: () => settings.PUBLIC_URL ?? url,
  };
  const sweeper = setInterval(
    () => sweep(context, features, new Date()),
    sweepEveryMs,
  );

  async function stop(): Promise<void> {
    clearInterval(sweeper);
    await Promise.all([
      drain(http),
      ...features.map((feature) => feature.stop?.()),
    ]).finally(close);
  }

  try {
    for (const create of [...productFeatures, ...extraFeatures])
      features.push(create(context));
    features.push(healthFeature(context, features));
    const handlers = features.flatMap((feature) => feature.handlers);
    http.on("request", createApp(context, handlers, webRoot));
    url = await listen(http, settings);
    for (const feature of features) await feature.start?.();
    return {
      url,
      context,
      routes: handlers.map(({ route }) => route),
      sweep: (now) => sweep(context, features, now),
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
