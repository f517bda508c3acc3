import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { startScriptedModel } from "@/dev/model/scripted-model";
import { mentorRoutes } from "@/shared/mentor/routes";
import { answerAgain, ask, newQuestion, threadOf } from "@/test/support/chat";
import { httpTransport, memoryAccount } from "@/test/support/device";
import { pageFixture, upload } from "@/test/support/files";
import { mistakeWrites } from "@/test/support/mistakes";
import { startTestServer } from "@/test/support/server";

const model = await startScriptedModel();
const server = await startTestServer({ MENTOR_URL: model.url });
const student = await server.premiumStudent();
afterAll(() => Promise.all([server.stop(), model.close()]));

const photo = await upload(student, await pageFixture("two-columns.heic"));
const pdf = await upload(student, await pageFixture("two-pages.pdf"));

async function promptFor(question: ReturnType<typeof newQuestion>) {
  expect((await ask(student, question)).outcome).toBe("done");
  return (await model.requests(question.text)).at(-1)!.messages;
}

function imageOf(url = "") {
  return sharp(Buffer.from(url.split(",")[1]!, "base64"));
}

test("a HEIC photo reaches the model as a JPEG, and again with a follow-up", async () => {
  const question = newQuestion({ fileId: photo.id });
  const first = await promptFor(question);
  expect(await imageOf(first[1]?.images[0]).metadata()).toMatchObject({
    format: "jpeg",
    height: 1280,
  });
  const second = await promptFor(newQuestion({ threadId: question.threadId }));
  expect(second.slice(0, 2)).toEqual(first);
});

test("a picked question is cut out of its photo, after its passage", async () => {
  const pick = {
    box: { x: 0, y: 0.1, w: 0.5, h: 0.1 },
    passage: { x: 0, y: 0, w: 0.5, h: 0.5 },
    number: 2,
  };
  const [, asked] = await promptFor(newQuestion({ fileId: photo.id, pick }));
  expect(asked?.images).toHaveLength(2);
  const { width, height } = await imageOf(asked?.images[1]).metadata();
  expect(width).toBeGreaterThan(2 * height);
  expect(asked?.text).toContain("question 2");
});

test("every page of a PDF reaches the model as a picture and as text", async () => {
  const question = newQuestion({ fileId: pdf.id });
  const [, asked] = await promptFor(question);
  expect(asked?.images).toHaveLength(2);
  expect(asked?.text).toMatch(/name="page 1">[^]{200,}name="page 2">[^]{200,}/);
  expect((await threadOf(student, question)).messages[0]).toMatchObject({
    attachmentPath: pdf.id,
    attachmentType: "pdf",
    attachmentPages: 2,
  });
});

test("a photo sent without words takes its title from the answer", async () => {
  const question = newQuestion({ text: "", fileId: photo.id });
  await model.script({
    match: "wants help",
    times: 1,
    text: "Bu bir **üslü sayı** sorusu. Tabanları eşitle.",
  });
  await ask(student, question);
  expect((await threadOf(student, question)).title).toBe(
    "Bu bir üslü sayı sorusu",
  );
});

test("another student's file, or a page that the file lacks, is refused", async () => {
  const other = await server.premiumStudent();
  await expect(
    other.call(mentorRoutes.ask, { body: newQuestion({ fileId: pdf.id }) }),
  ).rejects.toMatchObject({ code: "not_found" });
  const pick = { page: 3, box: { x: 0, y: 0, w: 1, h: 1 } };
  await expect(
    student.call(mentorRoutes.ask, {
      body: newQuestion({ fileId: pdf.id, pick }),
    }),
  ).rejects.toMatchObject({ code: "invalid_input" });
});

test("a mistake brings its crop, its stored answer and the student's note", async () => {
  const device = memoryAccount({ transport: httpTransport(student) });
  await device.store.put("mistakeItem", "m1", {
    imagePath: photo.id,
    answer: "D",
    note: "İşareti unuttum",
    createdAt: new Date().toISOString(),
  });
  await device.sync.run();
  const [, asked] = await promptFor(
    newQuestion({ about: { type: "mistake", mistakeId: "m1" } }),
  );
  expect(asked?.images).toHaveLength(1);
  expect(asked?.text).toContain("İşareti unuttum");
  expect(asked?.text).toContain("If you cannot reach D, say so");

  const unknown = newQuestion({ about: { type: "mistake", mistakeId: "m2" } });
  expect((await ask(student, unknown)).outcome).toBe("attachment_missing");
});

test("a mistake's chat is titled by its answer, which Regenerate keeps once the mistake is gone", async () => {
  const { store, sync } = memoryAccount({ transport: httpTransport(student) });
  await store.put("mistakeItem", "m3", { createdAt: new Date().toISOString() });
  await sync.run();
  const question = newQuestion({ about: { type: "mistake", mistakeId: "m3" } });
  await model.script({ match: question.text, text: "Bu bir oran sorusu." });
  await ask(student, question);

  await store.remove("mistakeItem", "m3");
  await sync.run();
  await expect(answerAgain(student, question)).rejects.toThrow("503");
  expect(await threadOf(student, question)).toMatchObject({
    title: "Bu bir oran sorusu",
    messages: [{ role: "user" }, { text: "Bu bir oran sorusu." }],
  });
});

test.each(["cut out", "still on its page"])(
  "what the student covered on a mistake that is %s stays covered",
  async (state) => {
    const black = sharp({
      create: { width: 400, height: 400, channels: 3, background: "black" },
    });
    const { id: fileId } = await upload(
      student,
      await black.toColourspace("b-w").png().toBuffer(),
    );
    const sheet = state === "cut out" ? "page" : fileId;
    const box = { x: 0.5, y: 0.5, w: 0.4, h: 0.4 };
    const lowerHalf = { x: 0.4, y: 0.7, w: 0.6, h: 0.3 };
    const writes = mistakeWrites(
      1,
      { pageId: fileId, covers: [{ sheet, box: lowerHalf }] },
      { sheet, box, fileId, aspect: 1 },
    );
    const device = memoryAccount({ transport: httpTransport(student) });
    await device.store.write(writes);
    await device.sync.run();

    const [, asked] = await promptFor(
      newQuestion({ about: { type: "mistake", mistakeId: writes[0]!.id } }),
    );
    const rows = await imageOf(asked?.images[0])
      .resize(1, 10, { fit: "fill" })
      .greyscale()
      .raw()
      .toBuffer();
    expect([...rows].map((shade) => Math.round(shade / 255)).join("")).toBe(
      "0000011111",
    );
  },
);

test("a model without vision reads a PDF's text, and says that it cannot read a photo", async ({
  onTestFinished,
}) => {
  const blind = await startScriptedModel({ vision: false });
  const twin = await server.startTwin({ MENTOR_URL: blind.url });
  onTestFinished(() => twin.stop().then(blind.close));
  const answers = [];
  for (const { id } of [photo, pdf])
    answers.push(await ask(twin.as(student), newQuestion({ fileId: id })));
  expect(answers).toMatchObject([
    { outcome: "mentor_no_vision" },
    { outcome: "done" },
  ]);
  expect(await blind.requests()).toMatchObject([
    { messages: [{}, { images: [] }] },
  ]);
});
