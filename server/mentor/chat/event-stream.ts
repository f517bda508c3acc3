import type { Response } from "express";
import type { Answers } from "@/server/mentor/chat/answers";
import type { Outcome, Turn } from "@/server/mentor/chat/turns";
import { failureMessages } from "@/server/mentor/failure";
import { type AnswerEvent, answerIdOf } from "@/shared/mentor/messages";

/** The app takes 10 seconds of silence for a lost connection. */
const PING_EVERY_MS = 3000;

function lastEvent(turn: Turn, outcome: Outcome): AnswerEvent {
  return outcome === "done"
    ? { event: "done", data: { id: answerIdOf(turn.id) } }
    : {
        event: "error",
        data: { code: outcome, message: failureMessages[outcome] },
      };
}

/** Sends answers to their readers as server-sent events. */
export class EventStreams {
  private readonly open = new Set<AbortController>();

  constructor(private readonly answers: Answers) {}

  async send(turn: Turn, res: Response): Promise<void> {
    if (res.closed) return;
    res.writeHead(200, {
      "Content-Type": "text/event-stream; charset=utf-8",
      "Cache-Control": "no-store, no-cache, no-transform",
      "X-Accel-Buffering": "no",
    });
    const ping = (): boolean => res.write(": ping\n\n");
    const emit = ({ event, data }: AnswerEvent): boolean =>
      res.write(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
    const pinger = setInterval(ping, PING_EVERY_MS);
    const stream = new AbortController();
    res.on("close", () => stream.abort());
    this.open.add(stream);
    ping();

    try {
      let sentLength = 0;
      for await (const { text, outcome } of this.answers.follow(
        turn,
        stream.signal,
      )) {
        const news = text.slice(sentLength);
        sentLength += news.length;
        if (news) emit({ event: "chunk", data: { text: news } });
        if (outcome) emit(lastEvent(turn, outcome));
      }
      res.end();
    } finally {
      clearInterval(pinger);
      this.open.delete(stream);
    }
  }

  /** Readers of another server's answers pick them up again elsewhere. */
  close(): void {
    for (const stream of this.open) stream.abort();
  }
}
