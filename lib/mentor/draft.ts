import { createStore } from "zustand/vanilla";
import type { DeviceFiles } from "@/lib/files/device-files";
import type { PickedMedia } from "@/lib/media/media";
import type { DeviceCopy } from "@/lib/store/device-copy";
import type { Asked, Attachment } from "@/lib/mentor/turns";
import { AppError } from "@/shared/api/error";
import { MAX_MESSAGE_LENGTH } from "@/shared/mentor/messages";

export interface SavedDraft {
  /** The last try at sending it, so that the next try is the same message. An edit clears it. */
  attempt: { id: string; threadId: string } | null;
  text: string;
  attachment: Attachment | null;
}

/** A picked file that the server does not have yet. */
export interface Upload {
  media: PickedMedia;
  /** From 0 to 1; null after a failure. */
  progress: number | null;
}

export interface DraftState extends SavedDraft {
  upload: Upload | null;
  isSending: boolean;
  error: unknown;
}

interface DraftParts {
  copy: DeviceCopy<SavedDraft>;
  files: Pick<DeviceFiles, "uploadNow">;
  newId: () => string;
}

type Deliver = (asked: Asked) => Promise<void>;

const EMPTY: SavedDraft = { attempt: null, text: "", attachment: null };

/** The message being written. It is kept on the device until the server has it. */
export class Draft {
  readonly state = createStore<DraftState>(() => ({
    ...EMPTY,
    upload: null,
    isSending: false,
    error: null,
  }));
  private transfer = {
    request: new AbortController(),
    done: Promise.resolve(),
  };

  constructor(private readonly parts: DraftParts) {}

  async restore(): Promise<void> {
    const saved = await this.parts.copy.read();
    if (!saved) return;
    this.putBack(saved);
    this.save();
  }

  write(text: string): void {
    this.edit({ text });
  }

  /** Takes a file that is already stored, or none. */
  setAttachment(attachment: Attachment | null): void {
    this.transfer.request.abort();
    this.edit({ attachment, upload: null });
  }

  attach(media: PickedMedia): void {
    this.transfer.request.abort();
    this.edit({ attachment: null, upload: { media, progress: 0 } });
    const request = new AbortController();
    this.transfer = { request, done: this.upload(media, request.signal) };
  }

  /** Waits for the upload, empties the field, and fills it again if `deliver` fails. */
  async send(threadId: string, deliver: Deliver): Promise<void> {
    const { isSending, upload } = this.state.getState();
    if (isSending) return;
    this.state.setState({ isSending: true, error: null });
    if (upload?.progress === null) this.attach(upload.media);
    if (upload) await this.transfer.done;
    if (!upload || this.state.getState().attachment)
      await this.handOver(threadId, deliver);
    this.state.setState({ isSending: false });
  }

  moveTo(other: Draft): void {
    const { text, attachment, upload } = this.state.getState();
    other.edit({ text, attachment });
    if (upload) other.attach(upload.media);
    this.setAttachment(null);
    this.write("");
  }

  /** A message whose reply was lost may turn out to have arrived. */
  dropIfAmong(sent: { id: string }[]): void {
    const { attempt } = this.state.getState();
    if (sent.some(({ id }) => id === attempt?.id)) this.edit(EMPTY);
  }

  private async handOver(threadId: string, deliver: Deliver): Promise<void> {
    const { attempt, text, attachment } = this.state.getState();
    const id = attempt?.threadId === threadId ? attempt.id : this.parts.newId();
    const message = {
      attempt: { id, threadId },
      text: text.trim(),
      attachment,
    };
    if (!message.text && !attachment) return;
    if (message.text.length > MAX_MESSAGE_LENGTH) {
      const error = new AppError(
        0,
        "message_too_long",
        "The message is too long",
      );
      return this.state.setState({ error });
    }
    void this.parts.copy.write(message);
    this.state.setState(EMPTY);
    try {
      await deliver({ id, text: message.text, attachment, intent: null });
    } catch (error) {
      this.putBack(message);
      this.state.setState({ error });
    }
    this.save();
  }

  private async upload(media: PickedMedia, signal: AbortSignal): Promise<void> {
    const report = (progress: number | null, error: unknown = null): void => {
      if (!signal.aborted)
        this.state.setState({ upload: { media, progress }, error });
    };
    try {
      const { id, type, pages } = await this.parts.files.uploadNow(
        this.parts.newId(),
        media,
        {
          signal,
          onProgress: (progress) => report(progress),
        },
      );
      if (signal.aborted) return;
      this.edit({
        attachment: { fileId: id, type, pages, pick: null },
        upload: null,
      });
    } catch (error) {
      report(null, error);
    }
  }

  /** What has been typed meanwhile is kept too. */
  private putBack(earlier: SavedDraft): void {
    const { text, attachment, upload } = this.state.getState();
    this.state.setState({
      attempt: text || attachment || upload ? null : earlier.attempt,
      text: [earlier.text, text].filter(Boolean).join("\n"),
      attachment: upload ? null : (attachment ?? earlier.attachment),
    });
  }

  private edit(change: Partial<DraftState>): void {
    this.state.setState({ ...change, attempt: null, error: null });
    this.save();
  }

  private save(): void {
    const { attempt, text, attachment } = this.state.getState();
    void this.parts.copy.write(
      text || attachment ? { attempt, text, attachment } : null,
    );
  }
}
