import { authRoutes } from "@/shared/auth/routes";
import {
  createStudent,
  newEmail,
  openAs,
  openAsNewStudent,
  PASSWORD,
  signIn,
} from "./support/accounts";
import { button, press } from "./support/controls";
import { expect, goOffline, test } from "./support/test";

const homeTab = (page) =>
  page.getByRole("tab", { name: "Home", selected: true });

test("sign-up names bad input beside the field, and İ, I and ı open the same account", async ({
  page,
}) => {
  const email = newEmail();
  await page.goto("/");
  await page.getByRole("radio", { name: "Sign up" }).click();
  await page.getByLabel("Email").fill("ilk.isim");
  await page.getByLabel("Password").fill("short");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("alert")).toHaveText([
    /like name@example.com/,
    /at least 8 characters/,
  ]);
  await expect(page.getByLabel("Email")).toHaveValue("ilk.isim");

  await page.getByLabel("Email").fill(`ilk.isim.${email}`);
  await page.getByLabel("Password").fill(PASSWORD);
  await press(page, "Create account");
  await page.getByRole("radio", { name: "I'm a parent" }).click();
  await press(page, "Continue");
  await press(page, "Profile");
  await press(page, "Sign out");

  await signIn(page, `ilk.isim.${email}`, "not the password");
  await expect(page.getByRole("alert")).toContainText(
    "The email or password is wrong.",
  );
  await signIn(page, ` İLK.ISıM.${email} `);
  await expect(
    page.getByRole("heading", { name: "Parent Panel" }),
  ).toBeVisible();
});

test("a reset link opens New Password directly, leads to Home, ends other sessions and works once", async ({
  page,
  newDevice,
  request,
}) => {
  const student = await createStudent();
  await page.goto("/");
  await press(page, "Forgot password?");
  await expect(button(page, "Send link")).toBeVisible();
  await page.getByRole("textbox", { name: "Email" }).fill(student.user.email);
  await press(page, "Send link");
  const mails = async () =>
    (
      await request.get("/dev/mailbox/messages", {
        params: { to: student.user.email },
      })
    ).json();
  await expect.poll(mails).toHaveLength(1);
  const [{ link }] = await mails();

  async function choose(on, repeated) {
    await on.getByLabel("New password").fill("a brand new one");
    await on.getByLabel("Repeat it").fill(repeated);
    await press(on, "Save password");
  }
  await page.goto(link);
  await choose(page, "a brand new two");
  await expect(page.getByRole("alert")).toContainText("don't match");
  await page.reload();
  await choose(page, "a brand new one");
  await expect(homeTab(page)).toBeVisible();
  await expect(page).toHaveURL("/app/home");

  const other = await newDevice();
  await openAs(other, student);
  await expect(other.getByText("Your session has ended")).toBeVisible();
  await other.goto(link);
  await choose(other, "a brand new one");
  await expect(other.getByRole("alert")).toContainText("already used");
});

test("language, theme and the reminder are kept over a reload", async ({
  page,
}) => {
  await openAsNewStudent(page, {}, "/app/profile");
  await page.getByRole("switch", { name: "Daily reminder" }).click();
  await page.getByLabel("Reminder time").fill("21:30");
  await page.getByRole("radio", { name: "Dark" }).click();
  await page.getByRole("radio", { name: "Türkçe" }).click();
  await page.reload();

  await expect(page.getByText("BİLDİRİMLER")).toBeVisible();
  await expect(page.locator("html")).toHaveCSS("color-scheme", "dark");
  const reminders = () => page.evaluate("globalThis.scheduledReminders");
  await expect
    .poll(reminders)
    .toEqual([
      { time: "21:30", text: expect.stringContaining("Bugünün görevleri") },
    ]);
  await page.getByRole("switch", { name: "Günlük hatırlatma" }).click();
  await expect.poll(reminders).toEqual([]);
});

test("refused notifications leave the reminder off and say why", async ({
  page,
}) => {
  await page.addInitScript("globalThis.refuseNotifications = true");
  await openAsNewStudent(page, {}, "/app/profile");
  await page.getByRole("switch", { name: "Daily reminder" }).click();
  await expect(
    page.getByText("Notifications are off for Sorudaş"),
  ).toBeVisible();
  await expect(
    page.getByRole("switch", { name: "Daily reminder" }),
  ).not.toBeChecked();
});

test("signing out with unsynced work says so first", async ({ page }) => {
  await openAsNewStudent(page);
  await goOffline(page);
  await page.getByRole("checkbox").first().click();
  await press(page, "Profile");
  await press(page, "Sign out");
  await expect(page.getByRole("dialog")).toContainText("only on this device");
  await press(page, "Sign out anyway");
  await expect(button(page, "Sign in")).toBeVisible();
});

test("deleting the account leaves nothing of it in the browser or on the server", async ({
  page,
  context,
}) => {
  const student = await createStudent();
  const stored = async () =>
    JSON.stringify(await context.storageState({ indexedDB: true }));
  await openAs(page, student, "/app/profile");
  await press(page, "Delete account");
  expect(await stored()).toContain("dailyMinutes");
  await press(page, "Delete for good");

  await signIn(page, student.user.email);
  await expect(page.getByRole("alert")).toContainText(
    "The email or password is wrong.",
  );
  expect(await stored()).not.toMatch(
    new RegExp(`dailyMinutes|topicId|${student.user.email}`),
  );
  await expect(student.call(authRoutes.me)).rejects.toMatchObject({
    status: 401,
  });
});
