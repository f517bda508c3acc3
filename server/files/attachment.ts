import type { Context } from "@/server/feature";
import type {
  AttachmentPage,
  AttachmentView,
} from "@/server/files/attachment-pages";
import {
  readFileContent,
  requireFile,
  requirePage,
} from "@/server/files/store";
import { fileWorkers } from "@/server/files/workers";
import type { FileType } from "@/shared/files/routes";

export interface Attachment {
  type: FileType;
  pages: AttachmentPage[];
}

/** One of the user's files as a model can take it: upright JPEGs, with a PDF's text. */
export async function loadAttachment(
  context: Context,
  userId: string,
  fileId: string,
  view: AttachmentView = {},
): Promise<Attachment> {
  const file = await requireFile(context.db, userId, fileId);
  requirePage(file, view.page ?? 1);
  const pages = await fileWorkers(context).run(
    userId,
    "attachmentPages",
    async () => ({
      ...view,
      ...(await readFileContent(context.db, userId, fileId)),
    }),
  );
  return {
    type: file.type,
    pages: pages.map((page) => ({ ...page, jpeg: Buffer.from(page.jpeg) })),
  };
}
