import { randomUUID } from "node:crypto";
import dayjs from "dayjs";
import sharp from "sharp";
import type { Account } from "@/dev/api-client";
import { addFromPage } from "@/lib/mistakes/add";
import { readPage } from "@/lib/notebook/read-page";
import type { RecordStore } from "@/lib/store/record-store";
import type { MistakeItem } from "@/shared/mistakes/records";
import { pageHeightFor } from "@/shared/notebook/page-space";
import { newPage, readingId } from "@/shared/notebook/records";
import { pageRoutes } from "@/shared/pages/routes";
import { pageFixture, upload } from "@/test/support/files";

const wrongQuestions = new Map<number | null, Partial<MistakeItem>>([
  [
    3,
    {
      answer: "B",
      cause: "careless",
      note: "Bölerken üsleri çıkarmayı unuttum.",
    },
  ],
  [
    4,
    { answer: "D", cause: "misread", note: "2 saatte 6 kez ikiye katlanıyor." },
  ],
  [5, { answer: "C", cause: "noTime" }],
  [
    6,
    {
      answer: "B",
      cause: "unknown",
      note: "Önce üsleri eşitle, sonra tabanları karşılaştır.",
    },
  ],
]);

/** A test page photographed the day before yesterday, with its wrong questions now due. */
export async function writeMarkedPage(
  store: RecordStore,
  account: Account,
  now: Date,
): Promise<void> {
  const takenAt = dayjs(now).subtract(2, "day").toDate();
  const pageId = randomUUID();
  const photo = pageFixture("two-columns.jpg");
  const { id: fileId } = await upload(account, photo);
  const height = pageHeightFor(await sharp(photo).metadata());
  await store.put(
    "notebookPage",
    pageId,
    newPage(takenAt, {
      title: "Üslü Sayılar, Test 3",
      imageFileId: fileId,
      height,
      awaitsReading: false,
    }),
  );
  await store.put(
    "pageReading",
    readingId(pageId),
    await account.call(pageRoutes.read, { body: { fileId, examType: "YKS" } }),
  );

  for (const { id, number } of (await readPage(store, pageId))?.questions ??
    []) {
    if (!wrongQuestions.has(number)) continue;
    await addFromPage(store, pageId, [id], takenAt);
    await store.put("mistakeItem", id, {
      pageId,
      createdAt: takenAt.toISOString(),
      ...wrongQuestions.get(number),
    });
  }
}
