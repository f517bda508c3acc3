import { LRUCache } from "lru-cache";
import type { Context } from "@/server/feature";
import { type Attachment, loadAttachment } from "@/server/files/attachment";
import type { AttachmentView } from "@/server/files/attachment-pages";
import { MentorError } from "@/server/mentor/failure";
import { FULL_SIDE, type Page } from "@/server/mentor/prompt/material";
import { hasCode } from "@/shared/api/error";

export interface PageSource extends Omit<AttachmentView, "longSide"> {
  fileId: string;
}

/** A student's files as pages. Every follow-up sends them again, so they are kept for a while. */
export class Attachments {
  private readonly rendered = new LRUCache<
    string,
    Attachment,
    () => Promise<Attachment>
  >({
    maxSize: 64 * 1024 * 1024,
    sizeCalculation: ({ pages }) =>
      pages.reduce(
        (sum, { jpeg, text }) => sum + jpeg.length + 2 * text.length,
        1,
      ),
    ttl: 30 * 60_000,
    ttlAutopurge: true,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: render }) => render(),
  });

  constructor(private readonly context: Context) {}

  /** None for a file that is gone. */
  async pagesOf(userId: string, source: PageSource): Promise<Page[]> {
    const render = (longSide: number): Promise<Attachment> =>
      this.rendered.forceFetch(JSON.stringify([userId, source, longSide]), {
        context: () =>
          loadAttachment(this.context, userId, source.fileId, {
            ...source,
            longSide,
          }),
      });
    try {
      const { type, pages } = await render(FULL_SIDE);
      return pages.map(({ text }, index) => ({
        label:
          type === "pdf" ? `page ${(source.page ?? 1) + index}` : "picture",
        text,
        picture: async (longSide) =>
          (await render(longSide)).pages[index]!.jpeg,
      }));
    } catch (error) {
      if (hasCode(error, "not_found")) return [];
      throw hasCode(error, "files_busy")
        ? new MentorError("mentor_busy")
        : error;
    }
  }
}
