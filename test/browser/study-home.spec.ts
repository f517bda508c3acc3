import { logStudy, tickTask } from "@/lib/study/log";
import { idInWeek } from "@/shared/study/ids";
import { addDays } from "@/shared/time/day";
import { seedMistakes } from "@/test/support/mistakes";
import {
  createStudent,
  openAs,
  openAsNewStudent,
  today,
} from "./support/accounts";
import { openTab, press } from "./support/controls";
import { card } from "./support/mistakes";
import { streak, todaysMinutes, todaysTasks } from "./support/study";
import { expect, goOffline, goOnline, test } from "./support/test";

const MONDAY_MORNING = "2027-01-04T09:00+03:00";
const LGS = { examType: "LGS", examDate: "2027-04-13" } as const;

test("acceptance 8: completing a task makes a streak of 3 into 4", async ({
  page,
}) => {
  const student = await createStudent();
  for (const daysAgo of [3, 2, 1]) {
    const entry = {
      key: `day-${daysAgo}`,
      date: addDays(today(), -daysAgo),
      minutes: 30,
      questionsSolved: 0,
    };
    await logStudy(student.device.store, entry, new Date());
  }
  await student.device.sync.run();
  await openAs(page, student);
  await expect(streak(page, 3)).toBeVisible();

  await todaysTasks(page).first().click();
  await expect(streak(page, 4)).toBeVisible();
  await todaysTasks(page).first().click();
  await expect(streak(page, 3)).toBeVisible();
});

test("Home turns from Sunday to Monday while it is open", async ({ page }) => {
  const student = await createStudent(LGS);
  await page.clock.install({ time: "2027-01-03T23:50+03:00" });
  await openAs(page, student);
  await expect(page.getByText("100 days left")).toBeVisible();
  await todaysTasks(page).first().click();
  await expect(page.getByRole("img", { name: "Sunday: 40 min" })).toBeVisible();

  await page.clock.fastForward("11:00");
  await expect(page.getByText("99 days left")).toBeVisible();
  await expect(page.getByText("0 min of 14 h")).toBeVisible();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(0);
  await todaysTasks(page).last().click();
  await expect(page.getByRole("img", { name: "Monday: 40 min" })).toBeVisible();
  await expect(streak(page, 2)).toBeVisible();

  await expect(async () => {
    await student.device.sync.run();
    const plans = await student.device.store.list("plan");
    expect(
      plans.map(({ weekStart, status }) => `${weekStart} ${status}`).sort(),
    ).toEqual(["2026-12-28 superseded", "2027-01-04 active"]);
  }).toPass();
});

test("after ten days in the background there is no pile, and done work is kept", async ({
  page,
}) => {
  await page.clock.setSystemTime(MONDAY_MORNING);
  await openAsNewStudent(page, LGS);
  await expect(todaysTasks(page)).toContainText([
    "Sözcükte Anlam",
    "Çarpanlar ve Katlar",
    "Mevsimlerin Oluşumu",
  ]);
  await todaysTasks(page).last().click();

  await page.clock.setSystemTime("2027-01-15T09:00+03:00");
  await page.evaluate(() =>
    document.dispatchEvent(new Event("visibilitychange")),
  );
  await expect(page.getByText("88 days left")).toBeVisible();
  await expect(todaysTasks(page)).toContainText([
    /Sözcükte Anlam.*Study/,
    /Çarpanlar ve Katlar.*Study/,
    /Mevsimlerin Oluşumu.*Practice/,
  ]);
  expect(await todaysMinutes(page)).toBe(120);
  await expect(streak(page, 0)).toBeVisible();
});

test("a practice task takes a count of questions in one tap, and unticking undoes both", async ({
  page,
}) => {
  await page.clock.setSystemTime(MONDAY_MORNING);
  await openAsNewStudent(page, { ...LGS, dailyMinutes: 720 });
  const practice = todaysTasks(page).filter({ hasText: "Practice" }).first();
  await practice.click();
  await page.getByRole("radio", { name: "20" }).click();
  await expect(page.getByText("20 questions solved")).toBeVisible();

  await practice.click();
  await expect(page.getByText(/^0 questions solved/)).toBeVisible();
  await expect(page.getByRole("img", { name: "Monday: 0 min" })).toBeVisible();
});

test("study outside the plan counts for the streak from 15 minutes, and can be taken back", async ({
  page,
}) => {
  await openAsNewStudent(page);
  const minutes = page.getByRole("textbox", { name: "Minutes" });
  await press(page, "Log study");
  await minutes.fill("on");
  await page.getByRole("textbox", { name: "Questions solved" }).fill("12");
  await press(page, "Save");
  await expect(page.getByRole("alert")).toContainText("from 1 to 720");
  await minutes.fill(" 10 ");
  await press(page, "Save");
  await expect(page.getByText("12 questions solved")).toBeVisible();
  await expect(streak(page, 0)).toBeVisible();

  await press(page, "Log study");
  await minutes.fill("5");
  await press(page, "Save");
  await expect(streak(page, 1)).toBeVisible();

  await press(page, "Log study");
  await press(page, "Delete 5 min");
  await press(page, "Close");
  await expect(streak(page, 0)).toBeVisible();
});

test("the plan pauses on the exam day, then asks for a new date and goes on", async ({
  page,
}) => {
  await page.clock.install({ time: MONDAY_MORNING });
  await openAsNewStudent(page, { ...LGS, examDate: "2027-01-04" });
  await expect(page.getByText("Exam day")).toBeVisible();
  await expect(todaysTasks(page)).toHaveCount(0);

  await page.clock.fastForward("24:00:00");
  await press(page, "Set a new date");
  await press(page, "Save");
  await expect(page.getByText("Choose today or a later date.")).toBeVisible();
  await page.getByRole("radio", { name: "13 June 2027" }).click();
  await press(page, "Save");
  await expect(page.getByText("159 days left")).toBeVisible();
  expect(await todaysMinutes(page)).toBe(120);
});

test("a task and a topic ticked offline appear on a second device", async ({
  page,
  newDevice,
}) => {
  const student = await openAsNewStudent(page, { examType: "LGS" });
  await goOffline(page);
  await todaysTasks(page).filter({ hasText: "Çarpanlar ve Katlar" }).click();
  await openTab(page, "Topics");
  await press(page, /^Türkçe/);
  await page
    .getByRole("checkbox", { name: "Sözcükte Anlam", exact: true })
    .click();

  // The other device has meanwhile made a plan of its own.
  const tablet = await newDevice();
  await openAs(tablet, student);
  await expect(todaysTasks(tablet).first()).toContainText("Sözcükte Anlam");

  await goOnline(page);
  await expect(async () => {
    await student.device.sync.run();
    expect(await student.device.store.list("topicProgress")).toHaveLength(1);
  }).toPass();
  await tablet.reload();
  await expect(
    todaysTasks(tablet).filter({ hasText: "Çarpanlar ve Katlar" }).first(),
  ).toBeChecked();
  await expect(
    todaysTasks(tablet).filter({ hasText: "Sözcükte Anlam" }),
  ).toHaveCount(0);
  await expect(streak(tablet, 1)).toBeVisible();
  await expect.poll(() => todaysMinutes(tablet)).toBe(120);
});

test("due mistakes are a task inside the daily minutes, and a review task and Topics lead to a topic's own", async ({
  page,
}) => {
  const student = await createStudent({ examType: "LGS" });
  const topicId = "lgs.din.kader-inanci";
  const date = addDays(today(), -9);
  for (const kind of ["study", "practice"] as const) {
    const task = {
      id: idInWeek(date, kind),
      planId: "earlier",
      date,
      topicId,
      kind,
      minutes: 40,
      position: 0,
      endsStep: true,
    };
    await tickTask(student.device.store, task, new Date(`${date}T12:00`));
  }
  await seedMistakes(student.device, [
    { topicId, daysOld: 9 },
    { topicId, daysOld: 9 },
    { daysOld: 9 },
  ]);
  await openAs(page, student);
  await expect(
    page.getByRole("button", { name: "Solve your mistakes again" }),
  ).toContainText(/3 questions.*5 min/);
  expect(await todaysMinutes(page)).toBe(115);

  await press(page, "Open 2 mistakes");
  await expect(card(page, 2)).toBeVisible();
  await expect(card(page, 3)).toHaveCount(0);
  await press(page, "Back");
  await openTab(page, "Topics");
  await page.getByRole("searchbox").fill("kader");
  await press(page, "2 mistakes");
  await expect(card(page, 1)).toBeVisible();
});
