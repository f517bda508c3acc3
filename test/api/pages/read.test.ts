import sharp from "sharp";
import { afterAll, describe, expect, test } from "vitest";
import {
  type Box,
  intersectionOverUnion,
  overlapArea,
  padBox,
} from "@/shared/geometry/box";
import type { PageReading } from "@/shared/pages/reading";
import { pageRoutes } from "@/shared/pages/routes";
import { straightenBox } from "@/shared/pages/straighten-box";
import type { ExamType } from "@/shared/syllabus/exam-type";
import { findTopic } from "@/shared/syllabus/syllabus";
import labels from "@/test/fixtures/pages/labels.json" with { type: "json" };
import { download, pageFixture, upload } from "@/test/support/files";
import { startTestServer } from "@/test/support/server";

const server = await startTestServer();
afterAll(server.stop);
const student = await server.student();

const page = pageFixture("two-columns.jpg");
const photo = pageFixture("two-columns-photo.jpg");

function readFile(
  fileId: string,
  examType: ExamType = "YKS",
): Promise<PageReading> {
  return student.call(pageRoutes.read, { body: { fileId, examType } });
}

async function read(
  bytes: Uint8Array,
  examType?: ExamType,
): Promise<PageReading> {
  return readFile((await upload(student, bytes)).id, examType);
}

function expectQuestionsOf(
  file: string,
  { questions }: PageReading,
  place = (box: Box) => box,
): void {
  const printed = labels.find((label) => label.file === file)!.questions;
  expect(questions.map(({ number }) => number)).toEqual(
    printed.map(({ number }) => number),
  );
  questions.forEach(({ box }, at) => {
    expect(intersectionOverUnion(box, place(printed[at]!))).toBeGreaterThan(
      0.85,
    );
  });
}

const topicName = ({ topicId }: PageReading) => findTopic(topicId ?? "")?.name;

test("a clean page gives its questions, page number and topic, and is left as it is", async () => {
  const reading = await read(page);
  expectQuestionsOf("two-columns.jpg", reading);
  expect(topicName(reading)).toBe("Üslü Sayılar");
  expect(reading).toMatchObject({
    heading: "ÜSLÜ SAYILAR",
    subjectId: "yks.tyt-matematik",
    pageNumber: 42,
    passages: [],
    straightened: null,
  });
});

test("white numbers on badges and a white heading are read, and the answer strip is no question", async () => {
  const reading = await read(pageFixture("badges.jpg"), "LGS");
  expectQuestionsOf("badges.jpg", reading);
  expect(topicName(reading)).toBe("Üslü İfadeler");
});

test("a passage goes with the questions that its heading names, and instructions are no questions", async () => {
  const reading = await read(pageFixture("passage.jpg"));
  expectQuestionsOf("passage.jpg", reading);
  expect(reading.questions.map(({ passage }) => passage)).toEqual([0, 0, null]);
  expect(
    intersectionOverUnion(reading.passages[0]!.box, {
      x: 0.063,
      y: 0.163,
      w: 0.874,
      h: 0.077,
    }),
  ).toBeGreaterThan(0.8);
  expect(reading).toMatchObject({ topicId: null, subjectId: null });
});

describe("a tilted, shadowed photo with pencil marks", async () => {
  const { id } = await upload(student, photo);

  test("gives the printed questions and the topic", async () => {
    const reading = await readFile(id);
    expectQuestionsOf("two-columns-photo.jpg", reading);
    expect(topicName(reading)).toBe("Üslü Sayılar");
  });

  test("is straightened, with white paper under the shadow too", async () => {
    const { questions, straightened } = await readFile(id);
    const { fileId, width, height } = straightened!;
    const margins = questions
      .slice(0, 3)
      .map(({ straightBox }) => straightBox.x);
    expect(Math.max(...margins) - Math.min(...margins)).toBeLessThan(0.006);

    const { x, y, w, h } = questions.at(-1)!.straightBox;
    const shadowed = await sharp(await download(student, fileId))
      .extract({
        left: Math.round(x * width),
        top: Math.round(y * height),
        width: Math.round(w * width),
        height: Math.round(h * height),
      })
      .greyscale()
      .raw()
      .toBuffer();
    shadowed.sort();
    expect(shadowed[Math.floor(shadowed.length / 2)]).toBeGreaterThan(245);
    expect(shadowed[Math.floor(shadowed.length / 100)]).toBeLessThan(90);
  });

  test("keeps the whole question in a box that the student drew", async () => {
    const { questions, straightened } = await readFile(id);
    for (const { box, straightBox } of questions) {
      const carried = straightenBox(straightened!, padBox(box, 0.004));
      expect(overlapArea(carried, straightBox)).toBeCloseTo(
        straightBox.w * straightBox.h,
        5,
      );
      expect(intersectionOverUnion(carried, straightBox)).toBeGreaterThan(0.45);
    }
  });

  test("is examined once, and matched to whichever exam is asked for", async () => {
    const first = await readFile(id);
    expect(await readFile(id)).toEqual(first);
    expect(await readFile(id, "KPSS")).toMatchObject({
      questions: first.questions,
      subjectId: "kpss.matematik",
    });
  });
});

describe("the same boxes come from", () => {
  test.each([
    [
      "a sideways photo",
      () => sharp(page).rotate(-90).withMetadata({ orientation: 6 }).toBuffer(),
    ],
    ["HEIC", async () => pageFixture("two-columns.heic")],
    ["a transparent PNG", () => sharp(page).unflatten().png().toBuffer()],
    ["a grey scan", () => sharp(page).toColourspace("b-w").toBuffer()],
    ["48 megapixels", () => sharp(page).resize(5830).toBuffer()],
  ])("%s", async (_name, make) => {
    expectQuestionsOf("two-columns.jpg", await read(await make()));
  });

  // A phone that points straight down cannot tell which way is up.
  test.each([
    [90, ({ x, y, w, h }: Box) => ({ x: 1 - y - h, y: x, w: h, h: w })],
    [180, ({ x, y, w, h }: Box) => ({ x: 1 - x - w, y: 1 - y - h, w, h })],
  ])("a photo turned by %i° without saying so", async (degrees, turn) => {
    const turned = await sharp(photo).rotate(degrees).png().toBuffer();
    expectQuestionsOf("two-columns-photo.jpg", await read(turned), turn);
  });
});

describe("no questions are found on", () => {
  const sheetOf = (lines: string[]) =>
    sharp({
      text: { text: lines.join("\n"), font: "sans 11", dpi: 130, spacing: 14 },
    })
      .extend(120)
      .negate()
      .jpeg()
      .toBuffer();
  const plain = (width: number, height: number, background: string) =>
    sharp({ create: { width, height, channels: 3, background } })
      .png()
      .toBuffer();

  test.each([
    [
      "an answer key",
      () =>
        sheetOf(
          [..."ABCDEBDACE"].map(
            (answer, at) => `${at + 1}. ${answer}\t\t\t${at + 11}. ${answer}`,
          ),
        ),
    ],
    [
      "numbered instructions",
      () =>
        sheetOf([
          "1. Bu kitapçıkta 120 soru vardır.",
          "2. Sınav süresi 165 dakikadır.",
          "3. Kitapçığın sayfalarını kontrol ediniz.",
        ]),
    ],
    ["a black photo", () => plain(900, 1200, "black")],
    ["a single pixel", () => plain(1, 1, "grey")],
    ["a sliver", () => plain(2400, 2, "grey")],
  ])("%s", async (_name, make) => {
    expect((await read(await make())).questions).toEqual([]);
  });
});

describe("a PDF's page", () => {
  test("becomes one image however often it is asked for, and is read from its text layer", async () => {
    const { id } = await upload(student, pageFixture("two-pages.pdf"));
    const body = { fileId: id, page: 1 };
    const image = await student.call(pageRoutes.fromPdf, { body });
    expect(await student.call(pageRoutes.fromPdf, { body })).toEqual(image);
    expect(
      await sharp(await download(student, image.fileId)).metadata(),
    ).toMatchObject({ width: image.width, height: image.height });

    const reading = await readFile(image.fileId);
    expectQuestionsOf("two-columns.jpg", reading);
    expect(reading).toMatchObject({ heading: "ÜSLÜ SAYILAR", pageNumber: 42 });
  });

  test("must exist, and the PDF itself is not a page", async () => {
    const { id } = await upload(student, pageFixture("two-pages.pdf"));
    const refusal = { code: "invalid_input" };
    await expect(
      student.call(pageRoutes.fromPdf, { body: { fileId: id, page: 3 } }),
    ).rejects.toMatchObject(refusal);
    await expect(readFile(id)).rejects.toMatchObject(refusal);
  });
});

test("another student's page cannot be read, even once it has been examined", async () => {
  const { id } = await upload(student, pageFixture("two-columns.pdf"));
  const { fileId } = await student.call(pageRoutes.fromPdf, {
    body: { fileId: id, page: 1 },
  });
  await readFile(fileId);
  const other = await server.student();
  const refusal = { code: "not_found" };
  await expect(
    other.call(pageRoutes.fromPdf, { body: { fileId: id, page: 1 } }),
  ).rejects.toMatchObject(refusal);
  await expect(
    other.call(pageRoutes.read, { body: { fileId } }),
  ).rejects.toMatchObject(refusal);
});
