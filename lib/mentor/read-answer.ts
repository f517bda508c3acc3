import { createParser } from "eventsource-parser";
import type { Answer } from "@/lib/mentor/turns";
import type { AnswerEvent } from "@/shared/mentor/messages";

/** The server sends a heartbeat every 3 seconds, so this much silence is a dead connection. */
const SILENCE_MS = 10_000;

export type Ending = Pick<Answer, "text" | "status" | "failure">;

/** Passes on the text so far as it grows. Null where the stream breaks before the server has said how it ended. */
export async function readAnswer(
  response: Response,
  onText: (text: string) => void,
): Promise<Ending | null> {
  let text = "";
  let ending: Ending | null = null;
  const parser = createParser({
    onEvent(message) {
      const { event, data } = {
        event: message.event,
        data: JSON.parse(message.data),
      } as AnswerEvent;
      if (event === "chunk") onText((text += data.text));
      if (event === "done") ending = { text, status: "done", failure: null };
      if (event === "error")
        ending = { text, status: "failed", failure: data.code };
    },
  });

  const reader = response.body?.getReader();
  const decoder = new TextDecoder();
  let silence: ReturnType<typeof setTimeout> | undefined;
  try {
    while (reader && !ending) {
      const bytes = await new Promise<Uint8Array | undefined>(
        (resolve, reject) => {
          clearTimeout(silence);
          silence = setTimeout(() => resolve(undefined), SILENCE_MS);
          reader.read().then(({ value }) => resolve(value), reject);
        },
      );
      if (!bytes) break;
      // A Turkish letter's two bytes may arrive apart.
      parser.feed(decoder.decode(bytes, { stream: true }));
    }
    return ending;
  } catch {
    return null;
  } finally {
    clearTimeout(silence);
  }
}
