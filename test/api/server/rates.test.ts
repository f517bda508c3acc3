import { eq } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";
import { rateCounters } from "@/drizzle/schema/limits";
import { fileRoutes } from "@/shared/files/routes";
import { formulaRoutes } from "@/shared/formulas/routes";
import { inkRoutes } from "@/shared/ink/routes";
import { pageRoutes } from "@/shared/pages/routes";
import { startTestServer } from "@/test/support/server";

const server = await startTestServer();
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
