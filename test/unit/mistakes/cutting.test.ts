import { randomUUID } from "node:crypto";
import { describe, expect, test, vi } from "vitest";
import { addFromPage } from "@/lib/mistakes/add";
import { countMistakes } from "@/lib/mistakes/count";
import { cutBacklog, type Scissors } from "@/lib/mistakes/cut";
import { editMistakes, removeMistakes } from "@/lib/mistakes/edit";
import { readMistakes } from "@/lib/mistakes/groups";
import { ledgerOf } from "@/lib/mistakes/ledger";
import type { Box } from "@/shared/geometry/box";
import { joinMistakes } from "@/shared/mistakes/mistake";
import { isCut } from "@/shared/mistakes/picture";
import { addSummaries } from "@/shared/mistakes/summary";
import { newPage, readingId } from "@/shared/notebook/records";
import { MESH_CELLS, type PageReading } from "@/shared/pages/reading";
import {
  memoryAccount,
  memoryFolder,
  MemoryStorage,
} from "@/test/support/device";
import { ADDED, attemptOf } from "./support";

const NOW = new Date(`${ADDED}T12:00`);
const jpeg = { bytes: new Uint8Array([1]), type: "image/jpeg" };
const region = (box: Box) => ({ box, straightBox: box });
const corners = Array.from(
  { length: MESH_CELLS + 1 },
  (_, at) => at / MESH_CELLS,
);

const reading: PageReading = {
  passages: [region({ x: 0.1, y: 0.1, w: 0.8, h: 0.2 })],
  questions: [
    { ...region({ x: 0.1, y: 0.4, w: 0.35, h: 0.2 }), number: 7, passage: 0 },
    { ...region({ x: 0.55, y: 0.4, w: 0.35, h: 0.2 }), number: 8, passage: 0 },
    {
      ...region({ x: 0.1, y: 0.7, w: 0.35, h: 0.2 }),
      number: 9,
      passage: null,
    },
  ],
  pageNumber: 42,
  heading: "Paragraf",
  topicId: "paragraph",
  subjectId: "turkish",
  straightened: {
    fileId: "straight",
    width: 1000,
    height: 1000,
    mesh: corners.flatMap((y) => corners.flatMap((x) => [x, y])),
  },
};

/** A run of the app. Pass an earlier run's `device` to reopen it. */
function openApp(
  device = { storage: new MemoryStorage(), folder: memoryFolder() },
) {
  const account = memoryAccount(device);
  const { store, files } = account;
  const ledger = ledgerOf(account);
  ledger.watch();
  const scissors = {
    cutImage: vi.fn<Scissors["cutImage"]>(async () => jpeg),
    cutInk: vi.fn<Scissors["cutInk"]>(async () => jpeg),
    newId: randomUUID,
  };
  const putPage = (awaitsReading: boolean) =>
    store.put(
      "notebookPage",
      "p",
      newPage(NOW, { height: 1000, imageFileId: "photo", awaitsReading }),
    );
  return {
    device,
    store,
    files,
    scissors,
    async photograph() {
      await store.put("profile", "profile", {
        examType: "YKS",
        examDate: "2027-06-19",
        dailyMinutes: 120,
      });
      await files.save("photo", jpeg);
      await putPage(true);
    },
    async receiveReading({ withImage = true } = {}) {
      if (withImage) await files.save("straight", jpeg);
      await store.put("pageReading", readingId("p"), reading);
      await putPage(false);
    },
    pin: (id: string, x: number, y: number) =>
      store.put("questionMark", id, {
        pin: { x, y },
        box: null,
        state: "wrong",
      }),
    add: (...ids: string[]) => addFromPage(store, "p", ids, NOW),
    async catchUp() {
      await countMistakes(account, ADDED);
      await cutBacklog(account, scissors);
      await countMistakes(account, ADDED);
    },
    mistakes: async () => joinMistakes(await readMistakes(store, "p"), null),
    summary: async () =>
      addSummaries(Object.values((await ledger.loadTallies())!.byGroup)),
  };
}

async function appWithReadPage() {
  const app = openApp();
  await app.photograph();
  await app.receiveReading();
  return app;
}

async function appWithPin() {
  const app = openApp();
  await app.photograph();
  await app.pin("p~a", 200, 800);
  await app.add("p~a");
  await app.catchUp();
  return app;
}

describe("adding from a page", () => {
  test("keeps the source and the heading's topic, and never overwrites an item", async () => {
    const app = await appWithReadPage();
    expect(await app.add("p~q0")).toEqual(["p~q0"]);
    await editMistakes(app.store, ["p~q0"], { answer: "C" });
    expect(await app.add("p~q0", "p~q2")).toEqual(["p~q2"]);
    expect(await app.mistakes()).toMatchObject([
      { questionNumber: 7, pageNumber: 42, topicId: "paragraph", answer: "C" },
      { questionNumber: 9, answer: null },
    ]);
  });

  test("cuts from the straightened page, and questions share one file for their passage", async () => {
    const app = await appWithReadPage();
    await app.add("p~q0", "p~q1");
    await app.catchUp();
    const [first, second] = (await app.mistakes()).map(
      ({ pictures }) => pictures,
    );
    expect([...first!, ...second!].map(isCut)).toEqual([
      true,
      true,
      true,
      true,
    ]);
    expect(first![0]!.fileId).toBe(second![0]!.fileId);
    expect(first![1]!.fileId).not.toBe(second![1]!.fileId);
    expect(
      new Set(app.scissors.cutImage.mock.calls.map(([{ uri }]) => uri)),
    ).toEqual(new Set(["memory:straight"]));
  });

  test("an app closed before it cut anything finishes at its next start, even if the page is gone", async () => {
    const closed = await appWithReadPage();
    await closed.add("p~q2");
    await closed.store.remove("notebookPage", "p");

    const app = openApp(closed.device);
    await app.catchUp();
    const [mistake] = await app.mistakes();
    expect(mistake!.pictures.map(isCut)).toEqual([true]);
    expect(await app.files.bytes(mistake!.imagePath)).toEqual(jpeg.bytes);
  });

  test("a resized box and a mentor's note follow the question into the notebook", async () => {
    const app = await appWithReadPage();
    await app.add("p~q2");
    await app.catchUp();
    const box = { x: 100, y: 700, w: 350, h: 280 };
    await app.store.put("questionMark", "p~q2", {
      pin: null,
      box,
      state: "wrong",
    });
    await app.store.put("mentorNote", "p~n", {
      pageId: "p",
      questionRegion: box,
      text: "Önce payda eşitle.",
      x: 0,
      y: 0,
      collapsed: true,
    });
    await app.catchUp();
    await app.store.remove("mentorNote", "p~n");
    await app.catchUp();

    const [mistake] = await app.mistakes();
    expect(mistake!.pictures[0]!.box.h).toBeCloseTo(0.296);
    expect(mistake!.mentorNote).toBe("Önce payda eşitle.");
    expect(app.scissors.cutImage).toHaveBeenCalledTimes(2);
  });
});

describe("a pin", () => {
  test("shows the page around it, then takes its box without touching the student's record", async () => {
    const app = await appWithPin();
    expect(await app.mistakes()).toMatchObject([
      { pin: { x: 0.2, y: 0.8 }, pictures: [{ fileId: "photo" }] },
    ]);
    const item = await app.store.get("mistakeItem", "p~a");

    await app.receiveReading();
    await app.catchUp();
    expect(await app.mistakes()).toMatchObject([
      {
        id: "p~a",
        pin: null,
        questionNumber: 9,
        topicId: "paragraph",
        pictures: [{ sheet: "straight" }],
      },
    ]);
    expect(await app.store.get("mistakeItem", "p~a")).toEqual(item);
    expect(await app.add("p~q2")).toEqual([]);
  });

  test("takes its box on the photo while the straightened page cannot be fetched", async () => {
    const app = await appWithPin();
    await app.receiveReading({ withImage: false });
    await app.catchUp();
    expect(await app.mistakes()).toMatchObject([
      { questionNumber: 9, pictures: [{ fileId: "photo" }] },
    ]);

    await app.files.save("straight", jpeg);
    await app.catchUp();
    expect(await app.mistakes()).toMatchObject([
      { pictures: [{ sheet: "straight" }] },
    ]);
  });

  test("that was covered stays on the photo, where its covers fit", async () => {
    const app = await appWithPin();
    await editMistakes(app.store, ["p~a"], {
      covers: [{ sheet: "photo", box: { x: 0.2, y: 0.8, w: 0.1, h: 0.02 } }],
    });
    await app.receiveReading();
    await app.catchUp();
    expect(await app.mistakes()).toMatchObject([
      { questionNumber: 9, pictures: [{ sheet: "photo" }] },
    ]);
  });

  test("and another on the same question become the one item that holds the answer", async () => {
    const app = await appWithPin();
    await app.pin("p~b", 300, 850);
    await app.add("p~b");
    await editMistakes(app.store, ["p~b"], { answer: "D" });
    await app.receiveReading();
    await app.catchUp();
    expect(await app.mistakes()).toMatchObject([
      { id: "p~b", answer: "D", questionNumber: 9 },
    ]);
  });

  test("deleted while its crop is being cut stays deleted", async () => {
    const app = await appWithPin();
    app.scissors.cutImage.mockImplementation(async () => {
      await removeMistakes(app.store, await app.mistakes());
      return jpeg;
    });
    await app.receiveReading();
    await app.catchUp();
    expect(await readMistakes(app.store)).toEqual({
      items: [],
      crops: [],
      attempts: [],
    });
  });
});

describe("the saved counts", () => {
  test("follow attempts, deletion and its undoing", async () => {
    const app = await appWithReadPage();
    await app.add("p~q0", "p~q2");
    const attempt = attemptOf("p~q0", "2027-01-09", true);
    await app.store.put("mistakeAttempt", attempt.id, attempt);
    await app.catchUp();
    const counted = {
      dueByDay: { "2027-01-02": 1 },
      solvedByDay: { "2027-01-09": 1 },
      openByTopic: { paragraph: 1 },
    };
    expect(await app.summary()).toEqual(counted);

    const restore = await removeMistakes(app.store, await app.mistakes());
    await app.catchUp();
    expect(await app.summary()).toEqual({
      dueByDay: {},
      solvedByDay: {},
      openByTopic: {},
    });

    restore();
    await app.catchUp();
    expect(await app.summary()).toEqual(counted);
  });

  test("spare a later start from reading any mistake, and a change from reading other pages", async () => {
    const earlier = await appWithReadPage();
    await earlier.add("p~q0");
    await earlier.catchUp();

    const app = openApp(earlier.device);
    const scan = vi.spyOn(app.device.storage, "scan");
    const mistakesRead = () =>
      scan.mock.calls.flat().filter((prefix) => prefix.includes("mistake"));
    await app.catchUp();
    expect((await app.summary()).openByTopic).toEqual({ paragraph: 1 });
    expect(mistakesRead()).toEqual([]);

    await app.add("p~q1");
    await app.catchUp();
    expect((await app.summary()).openByTopic).toEqual({ paragraph: 2 });
    expect(mistakesRead().filter((prefix) => !prefix.includes("/p"))).toEqual(
      [],
    );
  });
});
