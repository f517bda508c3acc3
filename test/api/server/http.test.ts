import { randomUUID } from "node:crypto";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { sql } from "drizzle-orm";
import { afterAll, describe, expect, test } from "vitest";
import { z } from "zod";
import type { FeatureFactory } from "@/server/feature";
import { implement } from "@/server/http/implement";
import type { Route } from "@/shared/api/route";
import { authRoutes } from "@/shared/auth/routes";
import { scratchFolder } from "@/test/support/scratch-folder";
import { startTestServer } from "@/test/support/server";

const page = "<!doctype html><title>Sorudaş</title>";
const script = "index-0123456789abcdef0123456789abcdef.js";
const webRoot = scratchFolder({
  "index.html": page,
  [script]: "start()",
  [`${script}.br`]: brotliCompressSync("start()"),
});

const text = z.object({ text: z.string() });
const echo = {
  method: "POST",
  path: "/echo",
  summary: "",
  access: "anyone",
  body: text,
  reply: text,
} satisfies Route;
const broken = { ...echo, path: "/broken" };
const throughDatabase: FeatureFactory = ({ db }) => ({
  handlers: [
    implement(
      echo,
      async ({ body }) =>
        (
          await db.execute<{ text: string }>(
            sql`select ${body.text}::text as text`,
          )
        ).rows[0]!,
    ),
    implement(broken, ({ body }) =>
      db.execute(sql`select ${body.text} from nowhere`).then(() => body),
    ),
  ],
});

const server = await startTestServer(
  {},
  { webRoot, extraFeatures: [throughDatabase] },
);
afterAll(server.stop);

const get = (path: string, headers = {}) =>
  fetch(server.url + path, { headers });

async function post(body: BodyInit, headers = {}) {
  const response = await fetch(`${server.url}/echo`, {
    method: "POST",
    body,
    headers,
  });
  return [response.status, (await response.json()).error?.code];
}

describe("the web app", () => {
  test.each(["/", "/app", "/app/new-password", "/app/page/1.2?from=home"])(
    "opens at %s, and is checked for a new release",
    async (path) => {
      const response = await get(path);
      expect(await response.text()).toBe(page);
      expect(response.headers.get("cache-control")).toBe("no-cache");
    },
  );

  test("has its scripts compressed and cached for good", async () => {
    const response = await get(`/${script}`, { "accept-encoding": "gzip, br" });
    expect(await response.text()).toBe("start()");
    expect(Object.fromEntries(response.headers)).toMatchObject({
      "content-encoding": "br",
      "content-type": expect.stringContaining("javascript"),
      "cache-control": "public, max-age=31536000, immutable",
    });
  });

  test("runs no script but its own, cannot be framed and sends no referrer", async () => {
    const { headers } = await get("/");
    const policy = headers.get("content-security-policy");
    expect(policy).toMatch(/^default-src 'self';.*frame-ancestors 'none'/);
    expect(policy).not.toMatch(/script-src|unsafe-eval|https?:|\*/);
    expect(Object.fromEntries(headers)).toMatchObject({
      "referrer-policy": "no-referrer",
      "x-content-type-options": "nosniff",
    });
    expect(headers.has("x-powered-by")).toBe(false);
  });

  test("asks for HTTPS only where PUBLIC_URL has it", async ({
    onTestFinished,
  }) => {
    const secure = await server.startTwin({
      PUBLIC_URL: "https://sorudas.example",
    });
    onTestFinished(secure.stop);
    expect((await get("/")).headers.has("strict-transport-security")).toBe(
      false,
    );
    expect(
      (await fetch(secure.url)).headers.has("strict-transport-security"),
    ).toBe(true);
  });
});

describe("the API", () => {
  test.each(["/no-such-route", "/index-of-an-old-release.js"])(
    "answers %s with a JSON 404",
    async (path) => {
      const response = await get(path);
      expect([response.status, (await response.json()).error.code]).toEqual([
        404,
        "not_found",
      ]);
    },
  );

  test("keeps its replies out of caches, and compresses long ones", async () => {
    const student = await server.student();
    expect(
      (await student.open(authRoutes.me)).headers.get("cache-control"),
    ).toBe("no-store");
    const long = await student.open(echo, {
      body: { text: "ığş".repeat(2000) },
    });
    expect(long.headers.get("content-encoding")).toBe("gzip");
  });

  test.each([
    ["nothing", ""],
    ["cut JSON", '{"text":'],
    ["the wrong shape", "[]"],
    ["deep nesting", `{"text":${"[".repeat(30_000)}${"]".repeat(30_000)}}`],
    ["a NUL character", '{"text":"a\\u0000b"}'],
  ])("refuses a body of %s as bad input", async (_, body) => {
    expect(await post(body)).toEqual([400, "invalid_input"]);
  });

  test("refuses a body over its limit, also one that is small until unpacked", async () => {
    const ofLength = (length: number) =>
      JSON.stringify({ text: "a".repeat(length) });
    expect(await post(ofLength(65_000))).toEqual([200, undefined]);
    expect(await post(ofLength(66_000))).toEqual([413, "too_large"]);
    expect(
      await post(gzipSync(ofLength(5_000_000)), { "content-encoding": "gzip" }),
    ).toEqual([413, "too_large"]);
  });

  test("logs a failed query without its values, and tells the caller nothing of it", async () => {
    const secret = randomUUID();
    await expect(
      server.anyone.call(broken, { body: { text: secret } }),
    ).rejects.toMatchObject({
      status: 500,
      message: "Something went wrong on the server.",
    });
    expect(server.logs.join()).toContain("from nowhere");
    expect(server.logs.join()).not.toContain(secret);
  });
});
