import { api } from "@/lib/api/client";
import { type DeviceCopy, deviceCopy } from "@/lib/store/device-copy";
import { type Attachment, pagesOf } from "@/lib/mentor/turns";
import { PAGE_QUEUE_MS } from "@/lib/notebook/create-pages";
import type { Account } from "@/lib/sync/account";
import type { PickedQuestion } from "@/shared/mentor/messages";
import { pageRoutes } from "@/shared/pages/routes";

const PATIENT = { timeoutMs: PAGE_QUEUE_MS };

/** The pages of the photos and PDFs that were sent in chat. */
export class AttachmentPages {
  constructor(private readonly account: Account) {}

  /** The id of a stored image that shows the page. A photo is its own only page. */
  async imageIdOf({ fileId, type }: Attachment, page: number): Promise<string> {
    if (type === "image") return fileId;
    const saved = this.savedImageId(fileId, page);
    try {
      // The server frees an image that no record names, and this call draws it again.
      const body = { fileId, page };
      const image = await api.call(pageRoutes.fromPdf, { body }, PATIENT);
      await saved.write(image.fileId);
      return image.fileId;
    } catch (error) {
      const seenBefore = await saved.read();
      if (!seenBefore) throw error;
      return seenBefore;
    }
  }

  async questionsOn(
    attachment: Attachment,
    page: number,
  ): Promise<PickedQuestion[]> {
    const body = { fileId: await this.imageIdOf(attachment, page) };
    const { questions, passages } = await api.call(
      pageRoutes.read,
      { body },
      PATIENT,
    );
    return questions.map(({ box, number, passage }) => ({
      page,
      number,
      box,
      passage: passage === null ? undefined : passages[passage]?.box,
    }));
  }

  /** Removes the files and their pages from this device, but for those that a notebook shows. */
  async forget(attachments: Attachment[]): Promise<void> {
    const ids = attachments.map(({ fileId }) => fileId);
    for (const pdf of attachments.filter(({ type }) => type === "pdf")) {
      for (const page of pagesOf(pdf)) {
        const saved = this.savedImageId(pdf.fileId, page);
        const imageId = await saved.read();
        if (imageId) ids.push(imageId);
        await saved.write(null);
      }
    }
    await this.account.releaseFiles(ids);
  }

  private savedImageId(fileId: string, page: number): DeviceCopy<string> {
    return deviceCopy(this.account.cache, `mentor/pages/${fileId}/${page}`);
  }
}
