import { addAbortListener } from "node:events";
import { Worker } from "node:worker_threads";
import { MentorError } from "@/server/mentor/failure";
import type { Prompt, TunedEndpoint } from "@/server/mentor/model/generate";
import type { Order, Report } from "@/server/mentor/model/read-replies";

interface Reply {
  onText(text: string): void;
  resolve(): void;
  reject(reason: unknown): void;
}

/** Reads the model's streams off the main thread, which the tokens of 500 answers would fill by themselves. */
export class ReplyThread {
  private readonly replies = new Map<number, Reply>();
  private worker?: Worker;
  private lastId = 0;

  /** Starts the thread, unless it runs. Calling this early spares the first answer the wait. */
  start(): void {
    this.worker ??= this.spawn();
  }

  async stop(): Promise<void> {
    await this.worker?.terminate();
  }

  /** As `generate`, with the text in batches. */
  async stream(
    endpoint: TunedEndpoint,
    prompt: Prompt,
    signal: AbortSignal,
    onText: Reply["onText"],
  ): Promise<void> {
    signal.throwIfAborted();
    this.start();
    const id = ++this.lastId;
    this.send({ type: "start", id, endpoint, prompt });
    const listening = addAbortListener(signal, () => {
      this.send({ type: "cancel", id });
      this.take(id)?.reject(signal.reason);
    });
    await new Promise<void>((resolve, reject) =>
      this.replies.set(id, { onText, resolve, reject }),
    ).finally(() => listening[Symbol.dispose]());
  }

  private spawn(): Worker {
    let cause: unknown;
    return new Worker(new URL("./reply-worker.js", import.meta.url), {
      execArgv: [],
    })
      .on("message", (report: Report) => this.receive(report))
      .on("error", (error) => (cause = error))
      .on("exit", () => {
        this.worker = undefined;
        for (const id of this.replies.keys()) {
          this.take(id)?.reject(new MentorError("answer_cut", { cause }));
        }
      });
  }

  private send(order: Order): void {
    this.worker?.postMessage(order);
  }

  private receive(report: Report): void {
    const { id } = report;
    switch (report.type) {
      case "text":
        return this.replies.get(id)?.onText(report.text);
      case "done":
        return this.take(id)?.resolve();
      case "failed":
        return this.take(id)?.reject(
          new MentorError(report.failure, { cause: report.cause }),
        );
    }
  }

  private take(id: number): Reply | undefined {
    const reply = this.replies.get(id);
    this.replies.delete(id);
    return reply;
  }
}
