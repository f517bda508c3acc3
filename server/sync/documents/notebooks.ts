import { randomUUID } from "node:crypto";
import type { Database } from "@/server/database/database";
import type { Handler } from "@/server/http/implement";
import {
  documentHandlers,
  type Target,
} from "@/server/sync/documents/document";
import { readRecord, readRecords } from "@/server/sync/read";
import { resolveItem } from "@/shared/mistakes/mistake";
import { assemblePage, splitPage } from "@/shared/notebook/whole-page";
import type { Stored } from "@/shared/sync/kinds";
import { recordRoutes } from "@/shared/sync/record-routes";

async function contentOfPage({ db, userId, id }: Target): Promise<{
  batches: Stored<"inkBatch">[];
  textBoxes: Stored<"textBox">[];
}> {
  return {
    batches: await readRecords(db, userId, "inkBatch", id),
    textBoxes: await readRecords(db, userId, "textBox", id),
  };
}

export function notebookPageHandlers(db: Database): Handler[] {
  return documentHandlers(db, {
    kind: "notebookPage",
    routes: recordRoutes.notebookPage,
    async show(page, target) {
      const { batches, textBoxes } = await contentOfPage(target);
      const updatedAt = [...batches, ...textBoxes].reduce(
        (latest, record) => Math.max(latest, record.updatedAt),
        page.updatedAt,
      );
      return { ...assemblePage({ page, batches, textBoxes }), updatedAt };
    },
    async split(given, page, target) {
      const current = { page, ...(await contentOfPage(target)) };
      return splitPage({
        pageId: target.id,
        current,
        given: { ...assemblePage(current), ...given },
        now: target.now,
        key: randomUUID().slice(0, 8),
      });
    },
  });
}

export function mistakeItemHandlers(db: Database): Handler[] {
  return documentHandlers(db, {
    kind: "mistakeItem",
    routes: recordRoutes.mistakeItem,
    show: async (item, { db, userId, id }) =>
      resolveItem(item, await readRecord(db, userId, "mistakeCrop", id)),
    async split(given, stored, { id, now }) {
      const createdAt = new Date(now).toISOString();
      return [
        { kind: "mistakeItem", id, fields: { createdAt, ...stored, ...given } },
      ];
    },
  });
}
