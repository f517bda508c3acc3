import { api } from "@/lib/api/client";
import { newId } from "@/lib/ids";
import { AttachmentPages } from "@/lib/mentor/attachment-pages";
import { Conversation } from "@/lib/mentor/conversation";
import { type DeviceCopy, deviceCopy } from "@/lib/store/device-copy";
import { Draft, type SavedDraft } from "@/lib/mentor/draft";
import type { Asked } from "@/lib/mentor/turns";
import type { Account } from "@/lib/sync/account";
import type { About, Thread } from "@/shared/mentor/messages";

/** One account's conversations and drafts. They outlive their screens. */
export class Chats {
  readonly savedThreads: DeviceCopy<Thread[]>;
  readonly pages: AttachmentPages;
  private readonly conversations = new Map<string, Conversation>();
  private readonly drafts = new Map<string, Draft>();

  constructor(private readonly account: Account) {
    this.savedThreads = deviceCopy(account.cache, "mentor/threads");
    this.pages = new AttachmentPages(account);
  }

  conversation(threadId: string): Conversation {
    const conversation =
      this.conversations.get(threadId) ??
      new Conversation(threadId, {
        api,
        copy: deviceCopy(this.account.cache, `mentor/threads/${threadId}`),
        prepare: (asked, about) => this.prepare(asked, about),
        onDeleted: () => this.forget(threadId),
      });
    this.conversations.set(threadId, conversation);
    return conversation;
  }

  draft(name: string): Draft {
    const known = this.drafts.get(name);
    if (known) return known;
    const { files } = this.account;
    const draft = new Draft({
      copy: this.savedDraft(name),
      files,
      newId,
    });
    this.drafts.set(name, draft);
    void draft.restore();
    return draft;
  }

  /** Saves the server's list, and forgets the threads that another device deleted. */
  async keepOnly(threads: Thread[]): Promise<void> {
    const ids = new Set(threads.map(({ id }) => id));
    for (const { id } of (await this.savedThreads.read()) ?? []) {
      if (!ids.has(id)) await this.forget(id);
    }
    await this.savedThreads.write(threads);
  }

  /** Leaves nothing of a deleted thread on this device. */
  async forget(threadId: string): Promise<void> {
    const draft = this.savedDraft(threadId);
    const messages = [
      await draft.read(),
      ...(await this.conversation(threadId).clear()),
    ];
    this.drafts.delete(threadId);
    await draft.write(null);
    await this.pages.forget(
      messages.flatMap((message) => message?.attachment ?? []),
    );
  }

  private savedDraft(name: string): DeviceCopy<SavedDraft> {
    return deviceCopy(this.account.cache, `mentor/drafts/${name}`);
  }

  /** A page or a mistake made on this device may still be waiting to be sent. */
  private async prepare(
    { attachment }: Asked,
    about: About | null,
  ): Promise<void> {
    const { files, status, sync } = this.account;
    if (attachment) await files.ensureUploaded(attachment.fileId);
    if (about?.type === "mistake" && status.getState().pending > 0)
      await sync.run();
  }
}
