import type { Page } from "@playwright/test";
import { createApiClient } from "@/dev/api-client";
import { authRoutes, type Session } from "@/shared/auth/routes";
import type { Kind } from "@/shared/sync/kinds";
import { httpTransport, memoryAccount } from "@/test/support/device";
import {
  createStudent,
  openAs,
  openAsNewStudent,
  PASSWORD,
  serverUrl,
  signIn,
} from "./support/accounts";
import { button, press } from "./support/controls";
import { expect, goOffline, goOnline, test } from "./support/test";

const doneTasks = (page: Page) => page.getByRole("checkbox", { checked: true });

async function tickTask(page: Page, index: number) {
  const task = page.getByRole("checkbox").nth(index);
  await task.click();
  await expect(task).toBeChecked();
}

/** From Home, and back to it. */
async function addMock(page: Page) {
  await press(page, "Mock Exams");
  await press(page, "Add mock exam");
  await page.getByRole("textbox", { name: "Türkçe: Correct" }).fill("30");
  await press(page, "Save");
  await expect(page.getByRole("heading", { name: "Analysis" })).toBeVisible();
  await press(page, "Back");
  await expect(button(page, /30\.00 net/)).toBeVisible();
  await press(page, "Back");
}

/** Counts an account's records on the server, through a session of its own. */
async function onServer({ user }: Session) {
  const body = { email: user.email, password: PASSWORD };
  const { token } = await createApiClient(serverUrl()).call(authRoutes.signIn, {
    body,
  });
  const device = memoryAccount({
    transport: httpTransport(createApiClient(serverUrl(), token)),
  });
  return async (...kinds: Kind[]) => {
    await device.sync.run();
    expect(device.status.getState().problem).toBeNull();
    return Promise.all(
      kinds.map(async (kind) => (await device.store.list(kind)).length),
    );
  };
}

test("work done offline on two devices adds up on both", async ({
  page,
  newDevice,
}) => {
  const student = await createStudent();
  const count = await onServer(student);
  await openAs(page, student);
  await tickTask(page, 0);
  await expect.poll(() => count("studyLog")).toEqual([1]);

  const tablet = await newDevice();
  await tablet.goto("/");
  await signIn(tablet, student.user.email);
  await expect(doneTasks(tablet)).toHaveCount(1);

  await Promise.all([goOffline(page), goOffline(tablet)]);
  await tickTask(page, 1);
  await tickTask(tablet, 2);
  await press(tablet, "Profile");
  await expect(button(tablet, /1 change is waiting/)).toBeVisible();
  await goOnline(tablet);
  await expect(button(tablet, /Everything is synced/)).toBeVisible();
  await goOnline(page);
  await expect(doneTasks(page)).toHaveCount(3);
  await press(tablet, /Everything is synced/);
  await press(tablet, "Back");
  await expect(doneTasks(tablet)).toHaveCount(3);
});

test("a returning student whose records cannot be fetched is offered a retry, never onboarding", async ({
  page,
}) => {
  await page.route("**/sync?*", (route) => route.abort());
  await openAsNewStudent(page);
  await expect(page.getByText("Needs connection")).toBeVisible();
  await expect(button(page, "Retry")).toBeVisible();
  await page.unrouteAll();
  await expect(page.getByRole("checkbox").first()).toBeVisible();
});

test("two offline tabs see each other's ticks and undo none", async ({
  page,
  context,
}) => {
  const student = await openAsNewStudent(page);
  const second = await context.newPage();
  await second.goto("/");
  await goOffline(second);
  await goOnline(second);
  await goOffline(page);

  await tickTask(page, 0);
  await tickTask(second, 1);
  await expect(doneTasks(second)).toHaveCount(2);
  await second.close();
  await expect(doneTasks(page)).toHaveCount(2);

  await goOnline(page);
  const count = await onServer(student);
  await expect.poll(() => count("studyLog")).toEqual([2]);
});

test("changes that met a 401 wait for their own student, unseen by another who signs in between", async ({
  page,
}) => {
  const [student, sibling] = [await createStudent(), await createStudent()];
  const [studentHas, siblingHas] = [
    await onServer(student),
    await onServer(sibling),
  ];
  await openAs(page, student);
  await expect(page.getByRole("checkbox").first()).toBeVisible();
  await goOffline(page);
  await addMock(page);
  await tickTask(page, 0);
  await tickTask(page, 1);
  await student.call(authRoutes.signOut);
  await goOnline(page);
  await expect(page.getByText("Your session has ended")).toBeVisible();

  await signIn(page, sibling.user.email);
  await expect(page.getByRole("checkbox").first()).toBeVisible();
  await expect(doneTasks(page)).toHaveCount(0);
  await press(page, "Mock Exams");
  await expect(page.getByText("No mock exams yet")).toBeVisible();
  await page.goto("/");
  await press(page, "Profile");
  await expect(button(page, /Everything is synced/)).toBeVisible();
  await press(page, "Sign out");
  expect(await siblingHas("mockExam", "studyLog")).toEqual([0, 0]);
  expect(await studentHas("mockExam", "studyLog")).toEqual([0, 0]);

  await signIn(page, student.user.email);
  await expect.poll(() => studentHas("mockExam", "studyLog")).toEqual([1, 2]);
});

test("a full device says so, and saves the change once there is room", async ({
  page,
}) => {
  await openAsNewStudent(page);
  await tickTask(page, 0);
  await page.route(/\/sync(\?|$)/, (route) => route.abort());
  // Chromium keeps its own figure of the free space for a while, so a lowered quota would not bite in time.
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("", "QuotaExceededError");
    };
    addEventListener("room", () => (IDBObjectStore.prototype.put = put));
  });
  await tickTask(page, 1);
  const notice = page
    .getByRole("alert")
    .filter({ hasText: "This device is full" });
  await expect(notice).toBeVisible();

  await page.evaluate(() => dispatchEvent(new Event("room")));
  await tickTask(page, 2);
  await expect(notice).toBeHidden();
  await page.reload();
  await expect(doneTasks(page)).toHaveCount(3);
});

test("a change that the server refuses is listed in Profile, holds up no other, and can be sent again", async ({
  page,
}) => {
  const student = await createStudent();
  const count = await onServer(student);
  await page.route("**/sync", (route) =>
    route.continue({
      postData: route
        .request()
        .postData()!
        .replace('"correct":30', '"correct":99'),
    }),
  );
  await openAs(page, student);
  await addMock(page);
  await tickTask(page, 0);
  await expect.poll(() => count("mockExam", "studyLog")).toEqual([0, 1]);

  await press(page, "Profile");
  await press(page, /1 change wasn't accepted/);
  await expect(page.getByRole("dialog")).toContainText("Mock exam");
  await page.unrouteAll();
  await press(page, "Send again");
  await expect(button(page, /Everything is synced/)).toBeVisible();
  expect(await count("mockExam")).toEqual([1]);
});
