import { basename, join } from "node:path";
import type { Logger } from "pino";
import type { Database } from "@/server/database/database";
import { perServer } from "@/server/feature";
import { FairQueue } from "@/server/limits/fair-queue";
import { type NamedRate, spend } from "@/server/limits/rate";
import { localHost } from "@/server/mentor/engine/local-host";
import { defaultPins } from "@/server/mentor/engine/pins";
import { MentorError } from "@/server/mentor/failure";
import {
  generate,
  type Prompt,
  type TunedEndpoint,
} from "@/server/mentor/model/generate";
import type { Host, HostState } from "@/server/mentor/model/host";
import { remoteHost } from "@/server/mentor/model/remote-host";
import {
  type MentorSettings,
  mentorSettingsSchema,
} from "@/server/mentor/settings";
import { readSettings } from "@/server/settings";
import type { MentorState } from "@/shared/mentor/state";

/** Answers and advice per student. */
export const answerRate: NamedRate = {
  name: "mentor answers",
  max: 300,
  minutes: 180,
};

/** The one way to the model, for chat, advice and handwriting alike. */
export class Model {
  private current: HostState = { status: "loading" };
  private readonly queue = new FairQueue(1, {
    share: 0.5,
    waitingPerStudent: 8,
    waitingInAll: 2000,
    busy: () => new MentorError("mentor_busy"),
  });
  private readonly closing = new AbortController();
  private readonly calls = new Set<AbortController>();
  private hosting?: Promise<void>;
  private firstReport?: Promise<void>;
  private lastLogged = "";

  constructor(
    private readonly host: Host,
    private readonly settings: MentorSettings,
    private readonly db: Database,
    private readonly log: Logger,
  ) {}

  start(): void {
    const { signal } = this.closing;
    this.firstReport = new Promise((resolve) => {
      this.hosting = this.host((state) => {
        if (!signal.aborted) this.enter(state);
        resolve();
      }, signal);
    });
  }

  async stop(): Promise<void> {
    this.current = {
      status: "unavailable",
      problem: "The server is stopping.",
    };
    for (const call of this.calls) call.abort(new MentorError("answer_cut"));
    this.closing.abort();
    await this.hosting;
  }

  state(): MentorState {
    const { current } = this;
    const endpoint = current.status === "ready" ? current.endpoint : undefined;
    return {
      status: current.status,
      progress: current.status === "downloading" ? current.progress : null,
      // llama.cpp may name a model by its whole path, and `GET /health` is public.
      model: endpoint ? basename(endpoint.model, ".gguf") : null,
      vision: endpoint?.vision ?? null,
    };
  }

  /** Runs `work` in the student's turn. Its signal also fires when the server stops. */
  async inTurn<Result>(
    studentId: string,
    signal: AbortSignal | undefined,
    work: (endpoint: TunedEndpoint, signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    await this.firstReport;
    const call = new AbortController();
    const ended = signal ? AbortSignal.any([signal, call.signal]) : call.signal;
    this.calls.add(call);
    try {
      return await this.queue.run(studentId, ended, () =>
        work(this.endpoint(), ended),
      );
    } finally {
      this.calls.delete(call);
    }
  }

  /** A whole reply, within the student's rate. */
  async complete(
    studentId: string,
    prompt: Prompt,
    signal?: AbortSignal,
  ): Promise<string> {
    await spend(this.db, answerRate, { userId: studentId });
    const { text } = await this.inTurn(studentId, signal, (endpoint, ended) =>
      generate(endpoint, prompt, ended),
    );
    return text.trim();
  }

  private endpoint(): TunedEndpoint {
    const { current, settings } = this;
    if (current.status === "ready") {
      const quarter = Math.floor(current.endpoint.contextTokens / 4);
      return {
        ...current.endpoint,
        temperature: settings.MENTOR_TEMPERATURE,
        answerTokens: Math.min(settings.MENTOR_ANSWER_TOKENS, quarter),
      };
    }
    throw new MentorError(
      current.status === "unavailable"
        ? "mentor_unavailable"
        : "mentor_loading",
    );
  }

  private enter(state: HostState): void {
    this.current = state;
    if (state.status === "ready") this.queue.resize(state.endpoint.slots);
    const message = describe(state);
    if (message === this.lastLogged) return;
    this.lastLogged = message;
    this.log[state.status === "unavailable" ? "warn" : "info"](message);
  }
}

function describe(state: HostState): string {
  switch (state.status) {
    case "downloading":
      return `Downloading the mentor's model, once: ${Math.floor(state.progress * 50) * 2}%`;
    case "loading":
      return "Loading the mentor's model.";
    case "ready":
      return `The mentor is ready, on ${state.endpoint.model}.`;
    case "unavailable":
      return `The mentor is unavailable; the rest of the app works. ${state.problem}`;
  }
}

export const mentorModel = perServer(({ db, env, log, settings: server }) => {
  const settings = readSettings(mentorSettingsSchema, env);
  const host = settings.MENTOR_URL
    ? remoteHost({
        url: settings.MENTOR_URL,
        apiKey: settings.MENTOR_API_KEY,
        model: settings.MENTOR_MODEL,
        contextTokens: settings.MENTOR_CONTEXT,
        slots: settings.MENTOR_SLOTS,
      })
    : localHost({
        settings,
        env: { ...process.env, ...env },
        folder: settings.MENTOR_DIR ?? join(server.DATA_DIR, "models"),
        pins: defaultPins,
      });
  return new Model(host, settings, db, log.child({ feature: "mentor" }));
});
