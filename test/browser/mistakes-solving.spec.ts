import { createStudent, openAs, openAsNewStudent } from "./support/accounts";
import { photographPage } from "./support/canvas";
import { button, openTab, press, radio } from "./support/controls";
import {
  addQuestions,
  card,
  expectPictures,
  leavePage,
  syncedCrops,
  syncedMistakes,
} from "./support/mistakes";
import { expect, test } from "./support/test";
import { seedMistakes } from "@/test/support/mistakes";

const DAY_MS = 86_400_000;

test("a photo becomes mistakes, which are solved on their due day and show on a second device", async ({
  page,
  newDevice,
}) => {
  const student = await openAsNewStudent(page);
  await photographPage(page, "two-columns-photo.jpg");
  await addQuestions(page, 2, 5);
  await radio(
    page.getByRole("radiogroup", { name: "Question 2" }),
    "C",
  ).click();
  await leavePage(page);
  await openTab(page, "Notebook");
  await expect(page.getByText("Nothing is due today")).toBeVisible();
  await syncedCrops(student.device, 2);

  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await page.goto("/");
  const task = page.getByRole("button", { name: "Solve your mistakes again" });
  await expect(task).toContainText("2 questions");
  await task.click();
  await expect(
    page.getByRole("group", { name: "Room to write" }),
  ).toBeVisible();
  await radio(page, "C").click();
  await expect(page.getByText("Right!")).toBeVisible();
  await press(page, "Next question");
  await press(page, "Check my answer");
  await radio(page, "A").click();
  await press(page, "I got it wrong");
  await expect(
    page.getByText("2 questions and 1 min count toward today"),
  ).toBeVisible();
  await press(page, "Done");
  await expect(page.getByLabel(/streak/i).first()).toContainText("1");
  await expect
    .poll(
      async () =>
        (await syncedMistakes(student.device)).flatMap(
          ({ attempts }) => attempts,
        ).length,
    )
    .toBe(2);

  const tablet = await newDevice();
  await openAs(tablet, student, "/app/notebook");
  await expectPictures(tablet, 2);
  await card(tablet, 2).click();
  await expect(tablet.getByText("1 right, 0 wrong")).toBeVisible();
  await press(tablet, "Back");
  await card(tablet, 5).click();
  await expect(tablet.getByText("0 right, 1 wrong")).toBeVisible();
  await expect(radio(tablet, "A")).toBeChecked();
});

test("notes stay hidden until the answer, a week's wait masters, and a missing answer is asked for only once", async ({
  page,
}) => {
  const student = await createStudent();
  await seedMistakes(student.device, [
    { daysOld: 9, answer: "B", note: "Tabanları eşitle" },
    { daysOld: 8, answer: "E" },
    { daysOld: 5, attempts: [{ daysOld: 3, correct: false }] },
  ]);
  await openAs(page, student, "/app/notebook");
  await press(page, "Solve again");

  await expect(page.getByText("1 of 3")).toBeVisible();
  await expect(page.getByText("Tabanları eşitle")).toBeHidden();
  await expect(radio(page, "B")).not.toBeChecked();
  await radio(page, "B").click();
  await expect(page.getByText("Tabanları eşitle")).toBeVisible();
  await expect(page.getByText("Mastered. It won't come back.")).toBeVisible();
  await press(page, "Next question");

  await radio(page, "A").click();
  await expect(
    page.getByText("You chose A. The right option is E"),
  ).toBeVisible();
  await press(page, "Next question");

  await press(page, "Check my answer");
  await expect(button(page, "I got it right")).toBeVisible();
  await expect(
    page.getByRole("radiogroup", { name: "Right option" }),
  ).toBeHidden();
  await press(page, "I got it right");
  await expect(page.getByRole("group", { name: "Right: 2" })).toBeVisible();
  await expect(page.getByRole("group", { name: "Mastered: 1" })).toBeVisible();
  await press(page, "Done");
  await expect(page.getByText("Today's share is done")).toBeVisible();
});

test("after time away the share fits the daily minutes, and a round left midway goes on where it stopped", async ({
  page,
}) => {
  const student = await createStudent({ dailyMinutes: 30 });
  await seedMistakes(
    student.device,
    Array(40).fill({ daysOld: 10, answer: "A" }),
  );
  await openAs(page, student, "/app/solve");
  await expect(page.getByText("1 of 6")).toBeVisible();
  await radio(page, "A").click();
  await expect
    .poll(
      async () =>
        (await syncedMistakes(student.device)).filter(({ due }) => !due).length,
    )
    .toBe(1);

  await page.goto("/app/notebook");
  await expect(page.getByText("5 questions today")).toBeVisible();
});
