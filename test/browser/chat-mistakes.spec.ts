import { fixtureCrops, seedMistakes } from "@/test/support/mistakes";
import { createStudent, openAs } from "./support/accounts";
import {
  ask,
  attach,
  composer,
  fixture,
  imagesSent,
  openChat,
  unique,
} from "./support/chat";
import { button } from "./support/controls";
import {
  card,
  darkShare,
  expectPictures,
  syncedCrops,
  syncedMistakes,
} from "./support/mistakes";
import { expect, test } from "./support/test";

const ADD = "Add to mistake notebook";
const partsFor = (...numbers: number[]) =>
  numbers.map((number) => `## Question ${number}\nIdea ${number}`).join("\n");

test("a typed question is added in one tap with its full solution, and Undo takes it back", async ({
  page,
  model,
}) => {
  const question = unique("2x+3=11");
  const { device } = await openChat(page);
  await ask(page, question);
  await model.script({
    match: "Give the full solution",
    times: 1,
    text: "So x is 4.",
  });
  await button(page, "Full solution").click();
  await expect(button(page, "Add to notebook")).toHaveCount(2);
  await button(page, ADD).click();
  await button(page, "Undo").click();
  await button(page, ADD).click();
  await expect(button(page, "In your mistake notebook")).toBeVisible();
  await expect
    .poll(() => syncedMistakes(device))
    .toMatchObject([
      { questionText: question, mentorNote: "So x is 4.", pictures: [] },
    ]);
});

test("a photo is added in one tap, and its picture shows in the notebook", async ({
  page,
}) => {
  await openChat(page);
  await attach(page, "Gallery", fixture("badges.jpg"));
  await ask(page, "I'm stuck");
  await button(page, ADD).click();
  await expect(page.getByText("Added to your mistake notebook")).toBeVisible();
  await button(page, "Back").click();
  await page.getByRole("tab", { name: "Notebook" }).click();
  await expectPictures(page, 1);
});

test("a picked question is added in one tap, cut out of its photo", async ({
  page,
  model,
}) => {
  const question = unique("How?");
  await model.script({ match: question, text: "Write both as powers of 2." });
  const { device } = await openChat(page);
  await attach(page, "Gallery", fixture("two-columns.jpg"));
  await button(page, "Pick one").click({ timeout: 60_000 });
  await page.getByRole("radio", { name: "Question 2" }).click();
  await ask(page, question);
  await expect(button(page, "Regenerate")).toBeVisible();
  await button(page, ADD).click();
  const [mistake] = await syncedCrops(device, 1);
  expect(mistake).toMatchObject({
    questionNumber: 2,
    questionText: "",
    mentorNote: "Write both as powers of 2.",
  });
  expect(mistake!.pictures[0]!.aspect).toBeGreaterThan(1);
});

test("a question on a PDF's second page is added in one tap, and so is one that a follow-up names", async ({
  page,
  model,
}) => {
  const question = unique("The hard one");
  await model.script({ match: question, text: partsFor(8) });
  const { device } = await openChat(page);
  await attach(page, "PDF", fixture("two-pages.pdf"));
  await ask(page, question);
  await expect(button(page, "Regenerate")).toBeVisible();
  await button(page, ADD).click();
  const [first] = await syncedCrops(device, 1);
  expect(first).toMatchObject({ questionNumber: 8, mentorNote: "Idea 8" });
  expect(await darkShare(first!.image)).toBeGreaterThan(0.002);

  const followUp = unique("And question 2, please");
  await model.script({ match: followUp, text: "Match the bases." });
  await ask(page, followUp);
  await expect(button(page, "Add to notebook")).toHaveCount(2);
  await button(page, ADD).click();
  const [second] = await syncedCrops(device, 2);
  expect(second).toMatchObject({
    questionNumber: 2,
    mentorNote: "Match the bases.",
  });
});

test("of the several questions in an answer, each has a bookmark of its own", async ({
  page,
  model,
}) => {
  const question = unique("These three");
  await model.script({ match: question, text: partsFor(2, 5, 8) });
  const { device } = await openChat(page);
  await attach(page, "PDF", fixture("two-pages.pdf"));
  await ask(page, question);
  await expect(button(page, "Regenerate")).toBeVisible();
  await button(page, "Add question 5 to mistake notebook").click();
  expect(await syncedCrops(device, 1)).toMatchObject([
    { questionNumber: 5, mentorNote: "Idea 5" },
  ]);
  await expect(
    button(page, "Question 5 is in your mistake notebook"),
  ).toBeVisible();
});

test("where nothing says which question of a PDF was asked, the student picks it, and then another", async ({
  page,
  model,
}) => {
  const question = unique("Any tips?");
  await model.script({ match: question, text: "Read twice." });
  const { device } = await openChat(page);
  await attach(page, "PDF", fixture("two-pages.pdf"));
  await ask(page, question);
  await button(page, ADD).click();
  await page.getByRole("radio", { name: "Page 2" }).click();
  await page
    .getByRole("radio", { name: "Question 8" })
    .click({ timeout: 60_000 });
  await button(page, "In your mistake notebook").click();
  await button(page, "Add the whole page").click();
  expect(await syncedCrops(device, 2)).toMatchObject([
    { questionNumber: null },
    { questionNumber: 8 },
  ]);
});

test("a mistake opens a chat with its crop and answer, and the student may show the work they covered", async ({
  page,
  model,
}) => {
  const student = await createStudent({ premium: true });
  const { sheet, box } = (await fixtureCrops())[0]!.picture;
  await seedMistakes(student.device, [
    { answer: "D", covers: [{ sheet, box: { ...box, h: box.h / 2 } }] },
  ]);
  await openAs(page, student);
  await page.getByRole("tab", { name: "Notebook" }).click();
  await card(page, 1).click();
  await button(page, "Ask the mentor").click();
  await expect(page.getByText("Answer key: D")).toBeVisible();

  const words = unique("I got B");
  await composer(page).fill(words);
  await button(page, "Check the work I covered").click();
  await expect(button(page, "Regenerate")).toBeVisible();
  const [covered, uncovered] = await imagesSent(model, words);
  expect(uncovered!.size).toBeGreaterThan(covered!.size!);
});
