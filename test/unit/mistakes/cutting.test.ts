import { describe, expect, test } from "vitest";
import { editMistakes, removeMistakes } from "@/lib/mistakes/edit";
import { readMistakes } from "@/lib/mistakes/groups";
import { isCut } from "@/shared/mistakes/picture";
import { appWithReadPage, jpeg, openApp } from "./open-app";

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
