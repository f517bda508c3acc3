import { eq } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";
import { rateCounters } from "@/drizzle/schema/limits";
import { filesFeature } from "@/server/files/handlers";
import { implement } from "@/server/http/implement";
import { localCounter } from "@/server/limits/local-rate";
import { RateLimited } from "@/server/limits/rate";
import { syncFeature } from "@/server/sync/handlers";
import type { Route } from "@/shared/api/route";
import { fileRoutes } from "@/shared/files/routes";
import { formulaRoutes } from "@/shared/formulas/routes";
import { inkRoutes } from "@/shared/ink/routes";
import { pageRoutes } from "@/shared/pages/routes";
import { syncRoutes } from "@/shared/sync/routes";
import { startTestServer } from "@/test/support/server";

const onceAMinute = {
  method: "GET",
  path: "/once-a-minute",
  summary: "Does nothing",
  access: "student",
} satisfies Route;
const localRate = { max: 1, minutes: 1 };
const server = await startTestServer(
  {},
  {
    extraFeatures: [
      () => ({ handlers: [implement(onceAMinute, () => {}, { localRate })] }),
    ],
  },
);
afterAll(server.stop);
const classmate = await server.student();

test.each([
  { route: fileRoutes.upload, max: 2000 },
  { route: pageRoutes.fromPdf, max: 600 },
  { route: pageRoutes.read, max: 600 },
  { route: inkRoutes.recognize, max: 600 },
  { route: formulaRoutes.typeset, max: 300 },
])(
  "$route.path refuses one student after $max calls, before it looks at the body",
  async ({ route, max }) => {
    const student = await server.student();
    await student.open(route);
    await server.db
      .update(rateCounters)
      .set({ count: max - 1 })
      .where(eq(rateCounters.userId, student.user.id));

    expect((await student.open(route)).status).toBe(400);
    const refusal = await student.open(route);
    expect(refusal.status).toBe(429);
    expect(Number(refusal.headers.get("retry-after"))).toBeGreaterThan(0);
    expect((await classmate.open(route)).status).toBe(400);
  },
);

test.each([
  { route: syncRoutes.push, max: 5000 },
  { route: syncRoutes.pull, max: 5000 },
  { route: fileRoutes.download, max: 45_000 },
])(
  "$route.method $route.path allows $max calls in each window",
  ({ route, max }) => {
    const rate = [syncFeature, filesFeature]
      .flatMap((feature) => feature(server.context).handlers)
      .find((handler) => handler.route === route)!.limits.localRate!;
    const spend = localCounter(rate);
    for (const now of [0, rate.minutes * 60_000]) {
      for (let call = 0; call < max; call++) spend("student", now);
      expect(() => spend("student", now)).toThrow(RateLimited);
    }
  },
);

test("a rate counted in memory refuses only the student who passed it", async () => {
  const student = await server.student();
  expect((await student.open(onceAMinute)).status).toBe(204);
  const refusal = await student.open(onceAMinute);
  expect(refusal.status).toBe(429);
  expect(Number(refusal.headers.get("retry-after"))).toBeGreaterThan(0);
  expect((await classmate.open(onceAMinute)).status).toBe(204);
});
