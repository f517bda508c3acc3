import { expect, it } from "vitest";
import { deletePage } from "@/lib/notebook/delete-page";
import { readPageInk } from "@/lib/notebook/read-page";
import type { RecordStore } from "@/lib/store/record-store";
import {
  assemblePage,
  splitPage,
  wholePageSchema,
} from "@/shared/notebook/whole-page";
import { memoryAccount } from "@/test/support/device";

// prettier-ignore
const [line, dot] = [[[1, 2], [30.5, 40]], [[7, 7]]];
const given = {
  title: "Kesirler",
  strokes: [line, dot],
  textBoxes: [{ text: "pay", x: 5, y: 6 }],
};

async function recordsOf(store: RecordStore) {
  return {
    page: await store.get("notebookPage", "page"),
    batches: await store.list("inkBatch", "page"),
    textBoxes: await store.list("textBox", "page"),
  };
}

async function put(store: RecordStore, key: string, page: object) {
  const current = await recordsOf(store);
  await store.write(
    splitPage({
      pageId: "page",
      current,
      given: wholePageSchema.parse(page),
      now: 0,
      key,
    }),
  );
}

it("gives a whole page back as it was put", async () => {
  const { store } = memoryAccount();
  await put(store, "a", given);
  expect(assemblePage(await recordsOf(store))).toMatchObject(given);
});

it("replaces only what a second put changed in the ink", async () => {
  const { store } = memoryAccount();
  await put(store, "a", given);
  await put(store, "b", { strokes: [dot, [[9, 9]]] });
  expect(await readPageInk(store, "page")).toMatchObject({
    strokes: [{ id: "a-0.1" }, { id: "b-0.0" }],
    textBoxes: [],
  });
});

it("deletes everything on a page, and brings it all back", async () => {
  const { store } = memoryAccount();
  await put(store, "a", given);
  const restore = await deletePage(store, "page");
  expect(await recordsOf(store)).toEqual({
    page: null,
    batches: [],
    textBoxes: [],
  });
  await restore();
  expect(assemblePage(await recordsOf(store))).toMatchObject(given);
});
