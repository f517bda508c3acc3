import { resolve } from "node:path";
import { z } from "zod";
import { SetupError } from "@/server/setup-error";

export type Environment = Record<string, string | undefined>;

/** Checks environment variables against a schema. An empty variable counts as unset. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: Environment,
): z.output<Schema> {
  const given = Object.entries(env)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues
      .map(({ path, message }) => `Bad setting ${path.join(".")}: ${message}`)
      .join("\n"),
  );
}

export const httpUrlSetting = z
  .url({ protocol: /^https?$/, error: "expected an http:// or https:// URL" })
  .transform((url) => url.replace(/\/+$/, ""));

export const settingsSchema = z.object({
  PORT: z.coerce
    .number("expected a port number")
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  HOST: z.string().default("127.0.0.1"),
  PUBLIC_URL: httpUrlSetting.optional(),
  TRUSTED_PROXIES: z.coerce
    .number("expected the number of proxies in front of the server")
    .int()
    .min(0)
    .default(0),
  DATA_DIR: z
    .string()
    .default(".data")
    .transform((path) => resolve(path)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "expected a postgres:// URL")
    .optional(),
  DATABASE_POOL: z.coerce.number().int().min(2).default(20),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"])
    .default("info"),
});
export type Settings = z.output<typeof settingsSchema>;
