import { readFile } from "node:fs/promises";
import {
  ask,
  attach,
  fixture,
  imagesSent,
  openChat,
  unique,
} from "./support/chat";
import { button } from "./support/controls";
import { expect, goOffline, goOnline, test } from "./support/test";

test("one question of a photo is picked, and reaches the mentor alone", async ({
  page,
  model,
}) => {
  const question = unique("How?");
  await model.script({ match: question, text: "Write both as powers of 2." });
  await openChat(page);
  await page.route(
    "**/files",
    async (route) => {
      await expect(
        page.getByRole("progressbar", { name: "Uploading" }),
      ).toBeVisible();
      await route.continue();
    },
    { times: 1 },
  );
  await attach(page, "Gallery", fixture("two-columns.jpg"));
  await expect(page.getByText("6 questions found")).toBeVisible({
    timeout: 60_000,
  });
  await button(page, "Pick one").click();
  await page.getByRole("radio", { name: "Question 2" }).click();
  await ask(page, question);
  await expect(button(page, "Regenerate")).toBeVisible();
  const [crop] = await imagesSent(model, question);
  expect(crop!.width).toBeGreaterThan(crop!.height);
});

test("an answer is split into a note beside each question of the attached page", async ({
  page,
  model,
}) => {
  const question = unique("2 and 5, please");
  const text =
    "## Question 5\nAdd the powers.\n\n## Question 2\nMatch the bases.";
  await model.script({ match: question, text });
  const { device } = await openChat(page);
  await attach(page, "Gallery", fixture("two-columns.jpg"));
  await ask(page, question);
  await button(page, "Split into questions").click();

  await page
    .getByRole("button", { name: /Mentor note.*5/ })
    .click({ timeout: 60_000 });
  await expect(
    page.getByText("Add the powers.").filter({ visible: true }),
  ).toBeVisible();
  const notes = () =>
    device.sync.run().then(() => device.store.list("mentorNote"));
  await expect.poll(notes).toHaveLength(2);
  const columns = (await notes()).map((note) => [
    note.text,
    note.questionRegion!.x < 450 ? "left" : "right",
  ]);
  expect(Object.fromEntries(columns)).toEqual({
    "Match the bases.": "left",
    "Add the powers.": "right",
  });
});

test("every page of a PDF reaches the mentor, and too long a one is refused with the reason", async ({
  page,
  model,
}) => {
  const question = unique("These pages");
  await openChat(page);
  await attach(page, "PDF", fixture("eleven-pages.pdf"));
  await expect(page.getByRole("alert")).toContainText("10 pages");

  await attach(page, "PDF", fixture("two-pages.pdf"));
  await expect(page.getByText("PDF, 2 pages")).toBeVisible();
  await ask(page, question);
  await expect(button(page, "Regenerate")).toBeVisible();
  await expect(button(page, "PDF, 2 pages").locator("img")).toBeVisible();
  expect(await imagesSent(model, question)).toHaveLength(2);
});

test("a 3 MB soru.HEIC is previewed and reaches the mentor as a JPEG", async ({
  page,
  model,
}) => {
  // A `free` box is padding that every HEIC reader skips.
  const padding = Buffer.alloc(3_000_000);
  padding.writeUInt32BE(padding.length);
  padding.write("free", 4);
  const buffer = Buffer.concat([
    await readFile(fixture("two-columns.heic")),
    padding,
  ]);
  const question = unique("From my iPhone");
  await openChat(page);
  await attach(page, "Gallery", {
    name: "soru.HEIC",
    mimeType: "image/heic",
    buffer,
  });
  await expect(page.locator('img[src^="blob:"]')).not.toHaveJSProperty(
    "naturalWidth",
    0,
  );
  await ask(page, question);
  await expect(button(page, "Regenerate")).toBeVisible();
  expect(await imagesSent(model, question)).toMatchObject([{ format: "jpeg" }]);
});

test("a photo picked offline waits in the draft, and is sent without words once online", async ({
  page,
}) => {
  await openChat(page);
  await goOffline(page);
  await attach(page, "Gallery", fixture("badges.jpg"));
  await expect(page.getByText("Needs connection")).toBeVisible();
  await goOnline(page);
  await button(page, "Send").click();
  await expect(button(page, "Regenerate")).toBeVisible();
  await expect(button(page, "Photo").locator("img")).toBeVisible();
});

test("a deleted chat's files leave the device, but for a photo that the notebook shows", async ({
  page,
}) => {
  const { user } = await openChat(page);
  const filesHeld = () =>
    page.evaluate(
      (name) =>
        new Promise((resolve) => {
          const opening = indexedDB.open(name);
          opening.onsuccess = () => {
            const count = opening.result
              .transaction("files")
              .objectStore("files")
              .count();
            count.onsuccess = () => resolve(count.result);
          };
        }),
      `sorudas-${user.id}`,
    );
  await attach(page, "Gallery", fixture("two-columns.jpg"));
  await ask(page, "This photo");
  await button(page, "Add to notebook").click();
  await page.getByRole("button", { name: "The page you sent" }).click();
  await expect(page.getByText("Added to your notebook")).toBeVisible({
    timeout: 60_000,
  });
  await page.reload();
  await attach(page, "PDF", fixture("two-pages.pdf"));
  await ask(page, "And this PDF");
  await expect(button(page, "Add to mistake notebook")).toHaveCount(2);
  await expect(button(page, "Regenerate")).toBeVisible();
  // The photo, the PDF and the picture of its first page.
  await expect.poll(filesHeld).toBe(3);

  await page.goto("/app/mentor");
  await page.getByRole("button", { name: "Rename or delete" }).click();
  await button(page, "Delete chat").click();
  await expect(page.getByText("Delete this chat?")).toBeVisible();
  await button(page, "Delete chat").click();
  await expect(page.getByText("Stuck on something?")).toBeVisible();
  expect(await filesHeld()).toBe(1);
});
