import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { createApiClient } from "@/dev/api-client";
import { grantMembership } from "@/server/billing/grant";
import { authRoutes, type Role, type Session } from "@/shared/auth/routes";
import { PROFILE_ID } from "@/shared/study/ids";
import { DEFAULT_TIMEZONE, type Profile } from "@/shared/study/records";
import { todayFor } from "@/shared/study/today";
import { addDays } from "@/shared/time/day";
import { httpTransport, memoryAccount } from "@/test/support/device";

export const PASSWORD = "correct horse battery";

export const serverUrl = () => process.env.PLAYWRIGHT_TEST_BASE_URL!;
export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;
/** The day in the test browser's time zone. */
export const today = () => todayFor({ timezone: DEFAULT_TIMEZONE }, Date.now());

export async function createAccount(role: Role) {
  const body = { email: newEmail(), password: PASSWORD };
  const { token } = await createApiClient(serverUrl()).call(authRoutes.signUp, {
    body,
  });
  const client = createApiClient(serverUrl(), token);
  return {
    ...client,
    token,
    user: await client.call(authRoutes.chooseRole, { body: { role } }),
  };
}

export function giveWebMembership(email: string) {
  return grantMembership(
    { url: serverUrl(), secret: process.env.MEMBERSHIP_SECRET! },
    email,
    30,
  );
}

/** An onboarded student. `device` is another device of theirs: write to its store, then `device.sync.run()`. */
export async function createStudent({
  premium = false,
  ...profile
}: Partial<Profile> & { premium?: boolean } = {}) {
  const account = await createAccount("student");
  if (premium) await giveWebMembership(account.user.email);
  const device = memoryAccount({ transport: httpTransport(account) });
  await device.store.put("profile", PROFILE_ID, {
    examType: "YKS",
    examDate: addDays(today(), 100),
    dailyMinutes: 120,
    ...profile,
  });
  await device.sync.run();
  return { ...account, device };
}

/** Opens the app already signed in. */
export async function openAs(page: Page, { token, user }: Session, path = "/") {
  await page.goto(`${serverUrl()}/health`);
  await page.evaluate(
    ({ token, account }) => {
      localStorage.setItem("sorudas.account", account);
      localStorage.setItem("sorudas.token", token);
    },
    { token, account: JSON.stringify({ user }) },
  );
  await page.goto(serverUrl() + path);
}

export async function openAsNewStudent(
  page: Page,
  profile?: Parameters<typeof createStudent>[0],
  path?: string,
) {
  const student = await createStudent(profile);
  await openAs(page, student, path);
  return student;
}

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in" }).click();
}
