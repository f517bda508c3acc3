import {
  createStudent,
  openAs,
  openAsNewStudent,
  today,
} from "./support/accounts";
import { expect, test } from "./support/test";

const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const section = (page, name) => page.getByRole("group", { name, exact: true });
const save = (page) => page.getByRole("button", { name: "Save" }).click();

async function enter(page, name, correct, wrong) {
  await field(page, `${name}: Correct`).fill(`${correct}`);
  await field(page, `${name}: Wrong`).fill(`${wrong}`);
}

test("acceptance 3: a YKS section with 30 correct, 8 wrong and 2 blank shows net 28.00", async ({
  page,
}) => {
  await openAsNewStudent(page, {}, "/app/mocks");
  await page.getByRole("button", { name: "Add mock exam" }).click();
  await enter(page, "Türkçe", 30, 8);
  await field(page, "Türkçe: Blank").fill("2");
  await expect(section(page, "Türkçe")).toContainText("28.00 net");

  await save(page);
  await expect(page.getByRole("button", { name: "Buy Premium" })).toBeVisible();
  await expect(page.getByText("28.00", { exact: true })).toBeInViewport();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(
    page.getByRole("button", { name: /YKS TYT.*28\.00 net/ }),
  ).toBeVisible();
});

test("acceptance 4: an LGS section with 15 correct and 3 wrong shows net 14.00", async ({
  page,
}) => {
  await openAs(
    page,
    await createStudent({ examType: "LGS" }),
    "/app/mocks/new",
  );
  await enter(page, "Matematik", 15, 3);
  await expect(section(page, "Matematik")).toContainText("14.00 net");
});

test("acceptance 5: 25 correct and 20 wrong in 40 questions blocks saving", async ({
  page,
}) => {
  await openAsNewStudent(page, {}, "/app/mocks");
  await page.getByRole("button", { name: "Add mock exam" }).click();
  await enter(page, "Fen Bilimleri", 10, 2);
  await enter(page, "Türkçe", 25, 20);
  await save(page);
  await expect(section(page, "Türkçe").getByRole("alert")).toContainText(
    "Türkçe has 40 questions",
  );
  await expect(field(page, "Türkçe: Wrong")).toHaveValue("20");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByText("No mock exams yet")).toBeVisible();
});

test("the cursor moves on by itself, and an unsaved mock is there after leaving", async ({
  page,
}) => {
  await openAsNewStudent(page, {}, "/app/mocks");
  await page.getByRole("button", { name: "Add mock exam" }).click();
  await field(page, "Türkçe: Correct").click();
  await page.keyboard.type("308124");
  await expect(field(page, "Temel Matematik: Correct")).toBeFocused();
  await section(page, "Fen Bilimleri")
    .getByRole("button", { name: "Enter by subject" })
    .click();
  await enter(page, "Fizik", 0, 4);
  await expect(section(page, "Fen Bilimleri")).toContainText("-1.00 net");

  await page.goBack();
  await page.getByRole("button", { name: "Add mock exam" }).click();
  await expect(page.getByRole("status", { name: "Total net" })).toContainText(
    "38.00",
  );
});

for (const key of ["Enter", "Tab"]) {
  test(`${key} after a full count skips no field`, async ({ page }) => {
    await openAsNewStudent(page, {}, "/app/mocks/new");
    await field(page, "Türkçe: Correct").click();
    for (const pressed of ["3", "0", key, "8"])
      await page.keyboard.press(pressed);
    await expect(field(page, "Türkçe: Wrong")).toHaveValue("8");
  });
}

test("Analysis compares, retries its advice, and follows an edit and a delete", async ({
  page,
  model,
}) => {
  const student = await createStudent({ examType: "YDS", premium: true });
  const sections = [
    { section: "yds.sinav.ingilizce", correct: 20, wrong: 0, blank: 60 },
  ];
  await student.device.store.put("mockExam", "earlier", {
    examType: "YDS",
    paper: "yds.sinav",
    date: today(),
    sections,
  });
  await student.device.sync.run();
  await model.script({
    match: "Exam: YDS",
    text: "Read",
    end: "error",
    times: 1,
  });

  await openAs(page, student, "/app/mocks");
  await page.getByRole("button", { name: "Add mock exam" }).click();
  await enter(page, "İngilizce", 40, 20);
  await save(page);
  await expect(section(page, "Weak sections")).toContainText("+15.00");
  await expect(page.getByText("YDS score: 50.00")).toBeVisible();

  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await model.script({ match: "Exam: YDS", text: "Read one passage a day." });
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByText("Read one passage a day.")).toBeVisible();

  await page.getByRole("button", { name: "Edit" }).click();
  await enter(page, "İngilizce", 72, 8);
  await save(page);
  await expect(section(page, "Strong sections")).toContainText("+50.00");

  await page.getByRole("button", { name: "Delete" }).click();
  await expect(page.getByRole("button", { name: /^YDS/ })).toHaveCount(1);
  await page.getByRole("button", { name: "Undo" }).click();
  await expect(page.getByRole("button", { name: /^YDS/ })).toHaveCount(2);
});
