import { afterAll, expect, test } from "vitest";
import { authRoutes } from "@/shared/auth/routes";
import { billingRoutes } from "@/shared/billing/routes";
import { startTestServer, testPassword } from "@/test/support/server";

const server = await startTestServer();
afterAll(server.stop);

test("a student signs in again and is the same user", async () => {
  const student = await server.premiumStudent();
  const { user } = await server.anyone.call(authRoutes.signIn, {
    body: { email: student.user.email, password: testPassword },
  });
  expect(user).toEqual(student.user);
  expect(await student.call(billingRoutes.entitlement)).toMatchObject({
    premium: true,
  });
});
