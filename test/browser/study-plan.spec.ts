import { diligent, logOf, simulate } from "@/bench/plan/simulate";
import { inputFor } from "@/test/unit/plan/inputs";
import { createStudent, openAs, openAsNewStudent } from "./support/accounts";
import { openTab, press } from "./support/controls";
import { todaysMinutes, todaysTasks } from "./support/study";
import { expect, test } from "./support/test";

const LGS = { examType: "LGS", examDate: "2027-06-13" } as const;

test.beforeEach(({ page }) =>
  page.clock.setSystemTime("2027-01-04T09:00+03:00"),
);

test("acceptance 2: a ticked topic is in no task of the rebuilt plan", async ({
  page,
}) => {
  await openAsNewStudent(page, { ...LGS, premium: true });
  const days = page.getByRole("group", { name: /^\w+day$/ });
  await press(page, "Plan");
  await expect(days.getByText("Çarpanlar ve Katlar").first()).toBeVisible();
  await press(page, "Back");

  await openTab(page, "Topics");
  await press(page, /^Matematik/);
  await page
    .getByRole("checkbox", { name: "Çarpanlar ve Katlar", exact: true })
    .click();
  await expect(page.getByRole("button", { name: /^Matematik/ })).toContainText(
    "6%",
  );

  await openTab(page, "Home");
  await expect(
    todaysTasks(page).filter({ hasText: "EBOB-EKOK" }),
  ).toBeVisible();
  await press(page, "Plan");
  await press(page, "Rebuild now");
  await expect(page.getByText("Your plan is up to date")).toBeVisible();
  await expect(days).toHaveCount(7);
  await expect(days.getByText("Çarpanlar ve Katlar")).toHaveCount(0);
});

test("without Premium, Plan shows the Paywall", async ({ page }) => {
  await openAsNewStudent(page, LGS);
  await press(page, "Plan");
  await expect(
    page.getByRole("button", { name: "I subscribed on the web" }),
  ).toBeVisible();
  await expect(page.getByRole("button", { name: "Rebuild now" })).toHaveCount(
    0,
  );
});

test("a topic is found without Turkish letters, and pulled into today", async ({
  page,
}) => {
  await openAsNewStudent(page, {}, "/app/topics");
  await page.getByRole("searchbox").fill("isik");
  await expect(
    page.getByRole("checkbox", { name: "Aydınlanma ve Gölge" }),
  ).toBeVisible();
  await page.getByRole("searchbox").fill("qqq");
  await expect(page.getByText("No topic found")).toBeVisible();
  await page.getByRole("searchbox").fill("integral");
  await press(page, "More for Belirli İntegral");
  await press(page, /^Study it today/);

  await openTab(page, "Home");
  await press(page, "Add the topic you're on in class");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "TYT Kimya" })
    .click();
  await press(page, /^Kimya Bilimi/);
  await expect(todaysTasks(page)).toContainText([
    "Kimya Bilimi",
    "Belirli İntegral",
  ]);
  expect(await todaysMinutes(page)).toBe(120);
});

test("the plan says what daily time would fit the topics, and follows the student's week", async ({
  page,
}) => {
  await openAs(
    page,
    await createStudent({ ...LGS, dailyMinutes: 30, premium: true }),
  );
  await expect(page.getByText(/need about 1 h 15 min a day/)).toBeVisible();
  await press(page, "Change daily time");
  await press(page, "Make it 1 h 15 min");
  await expect(page.getByLabel("Daily minutes")).toHaveValue("75");
  await page.getByRole("radio", { name: "3 h" }).click();
  await page
    .getByRole("radiogroup", { name: "Monday" })
    .getByRole("radio", { name: "Light" })
    .click();
  await page
    .getByRole("radiogroup", { name: "Saturday" })
    .getByRole("radio", { name: "Mock" })
    .click();
  await press(page, "Back");
  await press(page, "Cancel");
  await press(page, "Save");

  await expect.poll(() => todaysMinutes(page)).toBe(90);
  await expect(page.getByText("Not every topic will fit")).toHaveCount(0);
  await press(page, "Plan");
  await expect(page.getByRole("group", { name: "Saturday" })).toContainText(
    /LGS mock exam90 questions.*155 min/,
  );
});

test("a topic whose tasks are done is ticked from Home, and survives a change of exam", async ({
  page,
}) => {
  const student = await createStudent(LGS);
  for (const { day, done } of simulate(
    inputFor(LGS, { today: "2026-12-21" }),
    diligent,
  )) {
    if (day === "2027-01-04") break;
    await student.device.store.write(
      done.map((task) => ({
        kind: "studyLog",
        id: task.id,
        fields: logOf(task),
      })),
    );
  }
  await student.device.sync.run();
  await openAs(page, student);
  await press(page, "Finished: Çarpanlar ve Katlar");

  for (const [exam, progress] of [
    ["ALES", "0 of 52"],
    ["LGS", "1 of 80"],
  ] as const) {
    await openTab(page, "Home");
    await press(page, "Profile");
    await press(page, /^Exam and daily time/);
    await page
      .getByRole("radiogroup", { name: "Exam" })
      .getByRole("radio", { name: exam })
      .click();
    await press(page, "Save");
    await expect(page.getByRole("heading", { name: "Profile" })).toBeVisible();
    await press(page, "Back");
    await openTab(page, "Topics");
    await expect(
      page.getByText(`${exam} · ${progress} topics finished`),
    ).toBeVisible();
  }
});

test("a weak section in a mock exam leads the day", async ({ page }) => {
  const student = await createStudent(LGS);
  await student.device.store.put("mockExam", "mock", {
    examType: "LGS",
    paper: "lgs.sinav",
    date: "2027-01-03",
    sections: [
      { section: "lgs.sinav.turkce", correct: 18, wrong: 2, blank: 0 },
      { section: "lgs.sinav.fen", correct: 6, wrong: 9, blank: 5 },
    ],
  });
  await student.device.sync.run();
  await openAs(page, student);
  await expect(todaysTasks(page).first()).toContainText(
    /Fen Bilimleri.*60 min/,
  );
});
