import { weekStartOf } from "@/shared/time/day";
import {
  createAccount,
  createStudent,
  openAs,
  today,
} from "./support/accounts";
import { expect, test } from "./support/test";

test("acceptance 9: a linked parent sees weekly minutes until the student revokes the link", async ({
  page,
  newDevice,
}) => {
  const student = await createStudent();
  await student.device.store.put("studyLog", `${weekStartOf(today())}~own`, {
    date: today(),
    minutes: 95,
    questionsSolved: 40,
  });
  await student.device.sync.run();
  await openAs(page, student, "/app/profile");
  await page.getByRole("button", { name: "Parent Access" }).click();
  await expect(
    page.getByRole("group", { name: "Minutes this week: 95" }),
  ).toBeVisible();
  await page.getByRole("button", { name: "Generate invite code" }).click();
  const code = await page
    .getByRole("group", { name: "Invite code" })
    .getByText(/^\w{6}$/)
    .innerText();

  const panel = await newDevice();
  await openAs(panel, await createAccount("parent"));
  await panel.getByRole("textbox", { name: "Invite code" }).fill("AAAAAA");
  await panel.keyboard.press("Enter");
  await expect(panel.getByRole("alert")).toContainText(
    "wrong, used or expired",
  );
  await panel
    .getByRole("textbox", { name: "Invite code" })
    .fill(code.toLowerCase());
  await panel.getByRole("button", { name: "Link student" }).click();
  await expect(
    panel.getByRole("group", { name: "Minutes this week: 95" }),
  ).toBeVisible();
  await expect(panel.getByText("No mock exam yet")).toBeVisible();
  await expect(panel.getByText(/Last synced/)).toBeVisible();
  expect(
    JSON.stringify(await panel.context().storageState({ indexedDB: true })),
  ).not.toContain(student.user.email);

  await page.getByRole("button", { name: "Revoke" }).click();
  await page.getByRole("button", { name: "Revoke access" }).click();
  await expect(panel.getByText("No student linked")).toBeVisible();
  await expect(panel.getByText("Minutes this week")).toHaveCount(0);
});
