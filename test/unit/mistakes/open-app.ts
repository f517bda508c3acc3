import { randomUUID } from "node:crypto";
import { vi } from "vitest";
import { addFromPage } from "@/lib/mistakes/add";
import { countMistakes } from "@/lib/mistakes/count";
import { cutBacklog, type Scissors } from "@/lib/mistakes/cut";
import { readMistakes } from "@/lib/mistakes/groups";
import { ledgerOf } from "@/lib/mistakes/ledger";
import type { Box } from "@/shared/geometry/box";
import { joinMistakes } from "@/shared/mistakes/mistake";
import { addSummaries } from "@/shared/mistakes/summary";
import { newPage, readingId } from "@/shared/notebook/records";
import { MESH_CELLS, type PageReading } from "@/shared/pages/reading";
import {
  memoryAccount,
  memoryFolder,
  MemoryStorage,
} from "@/test/support/device";
import { ADDED } from "./support";

const NOW = new Date(`${ADDED}T12:00`);
export const jpeg = { bytes: new Uint8Array([1]), type: "image/jpeg" };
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
export function openApp(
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

export async function appWithReadPage() {
  const app = openApp();
  await app.photograph();
  await app.receiveReading();
  return app;
}
