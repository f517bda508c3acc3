import { addDays } from "@/shared/time/day";
import {
  createAccount,
  newEmail,
  openAs,
  PASSWORD,
  today,
} from "./support/accounts";
import { openTab, press } from "./support/controls";
import { streak, todaysMinutes, todaysTasks } from "./support/study";
import { expect, test } from "./support/test";

test("acceptance 1: a new LGS student sees 100 days left, streak 0 and tasks within 120 minutes", async ({
  page,
}) => {
  await page.goto("/");
  await page.getByRole("radio", { name: "Sign up" }).click();
  await page.getByRole("textbox", { name: "Email" }).fill(newEmail());
  await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await press(page, "Create account");
  await page.getByText("I'm a student").click();
  await press(page, "Continue");

  await page.getByRole("radio", { name: "LGS" }).click();
  await press(page, "Continue");
  await page.getByLabel("Exam date").fill(addDays(today(), 100));
  await press(page, "Continue");
  await page.getByLabel("Daily minutes").fill("120");
  await press(page, "Continue");
  await press(page, "Build my plan");

  await expect(page.getByText("100 days left")).toBeVisible();
  await expect(streak(page, 0)).toBeVisible();
  expect(await todaysMinutes(page)).toBe(120);
});

test("onboarding offers the official date, refuses bad input beside its field, and takes topics in bulk", async ({
  page,
}) => {
  await page.clock.setSystemTime("2027-01-07T09:00+03:00");
  await openAs(page, await createAccount("student"));
  const refusesWith = async (message: string) => {
    await press(page, "Continue");
    await expect(page.getByRole("alert")).toContainText(message);
  };

  await refusesWith("Choose your exam");
  await page.getByRole("radio", { name: "YKS" }).click();
  await refusesWith("Choose your track");
  await page.getByRole("radio", { name: "Sayısal" }).click();
  await press(page, "Continue");

  await expect(page.getByLabel("Exam date")).toHaveValue("2027-06-19");
  await page.getByLabel("Exam date").fill("2027-01-06");
  await refusesWith("today or a later date");
  await page.getByRole("radio", { name: "19 June 2027" }).click();
  await press(page, "Continue");

  await page.getByLabel("Daily minutes").fill("721");
  await refusesWith("from 30 to 720");
  await expect(page.getByLabel("Daily minutes")).toHaveValue("721");
  await page.getByRole("radio", { name: "4 h" }).click();
  await press(page, "Continue");

  await page.getByRole("checkbox", { name: "All of TYT Türkçe" }).click();
  await press(page, /^TYT Matematik/);
  await press(page, "Up to here: Sayı Basamakları");
  await page.getByRole("checkbox", { name: "Ardışık Sayılar" }).click();
  await press(page, "Back");
  await expect(page.getByLabel("Daily minutes")).toHaveValue("240");
  await press(page, "Continue");
  await press(page, "Build my plan");

  await expect(page.getByText("163 days left")).toBeVisible();
  await expect(todaysTasks(page).first()).toContainText("Ardışık Sayılar");
  await openTab(page, "Topics");
  await expect(page.getByText("29 of 313 topics finished")).toBeVisible();
});
