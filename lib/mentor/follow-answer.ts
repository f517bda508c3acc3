import type { api } from "@/lib/api/client";
import { type Ending, readAnswer } from "@/lib/mentor/read-answer";
import { mentorRoutes } from "@/shared/mentor/routes";

export type Api = typeof api;

const RECONNECT_AFTER_MS = [250, 1000, 2000, 4000];
/** Often enough to look like writing, and seldom enough to leave a cheap phone time to scroll. */
const SHOW_EVERY_MS = 60;

export interface OpenStream {
  response: Response;
  close: () => void;
}

export async function openStream(
  open: (options: { signal: AbortSignal }) => Promise<Response>,
): Promise<OpenStream> {
  const request = new AbortController();
  const response = await open({ signal: request.signal });
  return { response, close: () => request.abort() };
}

interface Following {
  id: string;
  /** Null to pick up an answer that is already being written. */
  stream: OpenStream | null;
  shown: string;
  onText: (text: string) => void;
}

/** Reads an answer to its end, and reconnects as often as that brings more of it. */
export async function followAnswer(
  server: Api,
  { id, stream, shown, onText }: Following,
): Promise<Ending> {
  let text = shown;
  let failures = 0;
  let showing: ReturnType<typeof setTimeout> | undefined;

  function grow(soFar: string): void {
    // A resumed stream starts over, and what the student is reading must not.
    if (text.startsWith(soFar)) return;
    text = soFar;
    failures = 0;
    showing ??= setTimeout(() => {
      showing = undefined;
      onText(text);
    }, SHOW_EVERY_MS);
  }

  const resume = (): Promise<OpenStream | null> =>
    openStream((options) =>
      server.open(mentorRoutes.resume, { params: { id } }, options),
    ).catch(() => null);

  for (let current = stream ?? (await resume()); ; current = await resume()) {
    const ending = current && (await readAnswer(current.response, grow));
    current?.close();
    const wait = RECONNECT_AFTER_MS[failures++];
    if (ending || wait === undefined) {
      clearTimeout(showing);
      return ending ?? { text, status: "failed", failure: "connection_lost" };
    }
    await new Promise((resolve) => setTimeout(resolve, wait));
  }
}
