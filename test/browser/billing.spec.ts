import { billingRoutes } from "@/shared/billing/routes";
import {
  createStudent,
  giveWebMembership,
  openAsNewStudent,
  signIn,
} from "./support/accounts";
import { openTab } from "./support/controls";
import { expect, goOffline, goOnline, test } from "./support/test";

const buy = (page) => page.getByRole("button", { name: "Buy Premium" });
const newChat = (page) =>
  page.getByRole("button", { name: "New chat" }).first();

test("acceptance 6: Chat shows the Paywall, and opens after a sandbox purchase", async ({
  page,
}) => {
  const student = await openAsNewStudent(page);
  await openTab(page, "Mentor");
  await expect(buy(page)).toBeVisible();
  await expect(newChat(page)).toHaveCount(0);
  await buy(page).click();
  await expect(newChat(page)).toBeVisible();
  expect(await student.call(billingRoutes.entitlement)).toMatchObject({
    premium: true,
    source: "store",
  });
});

test("acceptance 7: a web membership opens chat without the Paywall", async ({
  page,
}) => {
  const student = await createStudent();
  await giveWebMembership(student.user.email);
  await page.goto("/");
  await signIn(page, student.user.email);
  await openTab(page, "Mentor");
  await expect(newChat(page)).toBeVisible();
  await expect(buy(page)).toHaveCount(0);
});

test("the Paywall shows errors, and finds a membership bought on the web meanwhile", async ({
  page,
}) => {
  const student = await openAsNewStudent(page, {}, "/app/premium");
  await expect(buy(page)).toBeVisible();
  await goOffline(page);
  await buy(page).click();
  await expect(page.getByRole("alert")).toContainText("Needs connection");

  await goOnline(page);
  await page.getByRole("button", { name: "I subscribed on the web" }).click();
  await expect(page.getByText("No web membership was found")).toBeVisible();
  await giveWebMembership(student.user.email);
  await page.getByRole("button", { name: "I subscribed on the web" }).click();
  await expect(page.getByText("You have Premium")).toBeVisible();
});
