import { createStore } from "zustand/vanilla";
import type { DeviceCopy } from "@/lib/store/device-copy";
import {
  type Api,
  followAnswer,
  openStream,
  type OpenStream,
} from "@/lib/mentor/follow-answer";
import {
  type Answer,
  type Asked,
  NO_ANSWER,
  type Turn,
  turnsOf,
} from "@/lib/mentor/turns";
import { hasCode } from "@/shared/api/error";
import type { About } from "@/shared/mentor/messages";
import { mentorRoutes, type Report } from "@/shared/mentor/routes";
import type { Language } from "@/shared/text/language";

/** Android cannot read back a value over 2 MB. */
const TURNS_KEPT = 100;

export interface SavedThread {
  title: string;
  about: About | null;
  turns: Turn[];
}

export interface ConversationState extends SavedThread {
  isLoaded: boolean;
  /** Why there is nothing to show. */
  loadError: unknown;
}

export interface ConversationParts {
  api: Api;
  copy: DeviceCopy<SavedThread>;
  /** Gets to the server what the mentor will need to read. */
  prepare(asked: Asked, about: About | null): Promise<void>;
  /** The server no longer has the thread. */
  onDeleted(): Promise<void>;
}

/** One thread. Its answers are followed to their end whether or not a screen shows it. */
export class Conversation {
  readonly state = createStore<ConversationState>(() => ({
    title: "",
    about: null,
    turns: [],
    isLoaded: false,
    loadError: null,
  }));
  /** Turns of which this device knows more than a fetched thread does. */
  private readonly live = new Set<string>();

  constructor(
    readonly threadId: string,
    private readonly parts: ConversationParts,
  ) {}

  get turns(): Turn[] {
    return this.state.getState().turns;
  }

  /** One question is answered at a time. */
  get isBusy(): boolean {
    return this.live.size > 0;
  }

  /** Shows the device's copy at once, then catches up with the server. */
  async open(): Promise<void> {
    const saved = await this.parts.copy.read();
    if (saved && !this.state.getState().isLoaded) {
      this.state.setState({ ...saved, isLoaded: true });
    }
    this.state.setState({ loadError: null });
    try {
      await this.catchUp();
    } catch (loadError) {
      if (hasCode(loadError, "not_found")) await this.parts.onDeleted();
      this.state.setState({ loadError });
      this.followUnfinished();
    }
  }

  /** Resolves once the server has the question. If it rejects, nothing stays behind to be sent later. */
  async ask(
    asked: Asked,
    about: About | null,
    language: Language,
  ): Promise<void> {
    const { attachment, ...question } = asked;
    const { threadId } = this;
    const { fileId, pick } = attachment ?? {};
    const body = { ...question, threadId, fileId, pick, about, language };
    const others = (): Turn[] => this.turns.filter(({ id }) => id !== asked.id);
    this.live.add(asked.id);
    this.state.setState({
      about,
      isLoaded: true,
      turns: [...others(), { ...asked, answer: NO_ANSWER }],
    });
    try {
      await this.parts.prepare(asked, about);
      const stream = await openStream((options) =>
        this.parts.api.open(mentorRoutes.ask, { body }, options),
      );
      void this.follow(asked.id, stream, "");
    } catch (error) {
      this.live.delete(asked.id);
      this.state.setState({ turns: others() });
      throw error;
    }
  }

  /** An answer that only this device lost is fetched, and not written a second time. */
  async retry(id: string): Promise<void> {
    if (this.answerTo(id)?.failure === "connection_lost") await this.catchUp();
    if (this.answerTo(id)?.status === "failed") await this.regenerate(id);
  }

  /** The old answer stays until the server has agreed to replace it. */
  async regenerate(id: string): Promise<void> {
    if (this.live.has(id)) return;
    this.live.add(id);
    try {
      const stream = await openStream((options) =>
        this.parts.api.open(
          mentorRoutes.answerAgain,
          { params: { id } },
          options,
        ),
      );
      this.update(id, { reported: false });
      void this.follow(id, stream, "");
    } catch (error) {
      this.live.delete(id);
      throw error;
    }
  }

  stop(id: string): Promise<void> {
    return this.parts.api.call(mentorRoutes.stop, { params: { id } });
  }

  async report(id: string, body: Report): Promise<void> {
    await this.parts.api.call(mentorRoutes.report, { params: { id }, body });
    this.update(id, { reported: true });
  }

  /** Empties the thread on this device, and gives the turns that it held. */
  async clear(): Promise<Turn[]> {
    const saved = await this.parts.copy.read();
    const held = [...this.turns, ...(saved?.turns ?? [])];
    this.state.setState(this.state.getInitialState());
    await this.parts.copy.write(null);
    return held;
  }

  private async catchUp(): Promise<void> {
    const before = new Set(this.turns);
    const { title, about, messages } = await this.parts.api.call(
      mentorRoutes.thread,
      {
        params: { id: this.threadId },
      },
    );
    const newer = this.turns.filter(
      (turn) => this.live.has(turn.id) || !before.has(turn),
    );
    const byId = new Map(
      [...turnsOf(messages), ...newer].map((turn) => [turn.id, turn]),
    );
    this.state.setState({
      title,
      about,
      turns: [...byId.values()],
      isLoaded: true,
    });
    this.followUnfinished();
    await this.save();
  }

  private followUnfinished(): void {
    for (const { id, answer } of this.turns) {
      if (answer.status === "streaming" && !this.live.has(id)) {
        void this.follow(id, null, answer.text);
      }
    }
  }

  private async follow(
    id: string,
    stream: OpenStream | null,
    shown: string,
  ): Promise<void> {
    this.live.add(id);
    this.update(id, { text: shown, status: "streaming", failure: null });
    void this.save();
    const onText = (text: string): void => this.update(id, { text });
    const ending = await followAnswer(this.parts.api, {
      id,
      stream,
      shown,
      onText,
    });
    this.live.delete(id);
    this.update(id, ending);
    await this.save();
  }

  private answerTo(id: string): Answer | undefined {
    return this.turns.find((turn) => turn.id === id)?.answer;
  }

  private update(id: string, change: Partial<Answer>): void {
    const turns = this.turns.map((turn) =>
      turn.id === id
        ? { ...turn, answer: { ...turn.answer, ...change } }
        : turn,
    );
    this.state.setState({ turns });
  }

  private async save(): Promise<void> {
    const { title, about, turns, isLoaded } = this.state.getState();
    const sent = turns.filter(({ answer }) => answer.status !== "sending");
    if (isLoaded)
      await this.parts.copy.write({
        title,
        about,
        turns: sent.slice(-TURNS_KEPT),
      });
  }
}
