import { createStudent, openAs } from "./support/accounts";
import { ask, composer, unique } from "./support/chat";
import { openTab, press } from "./support/controls";
import { expect, goOffline, goOnline, test } from "./support/test";

test("acceptance 12: offline, chat needs a connection, while a mock exam is saved and syncs later", async ({
  page,
  newDevice,
  model,
}) => {
  const student = await createStudent({ premium: true });
  const question = unique("What is a prime?");
  await openAs(page, student, "/app/chat");
  await expect(composer(page)).toBeVisible();
  await goOffline(page);

  await ask(page, question);
  await expect(page.getByText("Needs connection")).toBeVisible();
  await expect(composer(page)).toHaveValue(question);

  await press(page, "Back");
  await openTab(page, "Home");
  await press(page, "Mock Exams");
  await press(page, "Add mock exam");
  await page.getByRole("textbox", { name: "Türkçe: Correct" }).fill("31");
  await press(page, "Save");
  await expect(page.getByRole("heading", { name: "Analysis" })).toBeVisible();

  await goOnline(page);
  await expect
    .poll(async () => {
      await student.device.sync.run();
      return student.device.store.list("mockExam");
    })
    .toHaveLength(1);
  const tablet = await newDevice();
  await openAs(tablet, student, "/app/mocks");
  await expect(tablet.getByText("31.00 net")).toBeVisible();
  expect(await model.requests(question)).toEqual([]);
});
