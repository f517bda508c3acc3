import { EventSourceParserStream } from "eventsource-parser/stream";
import type { AnswerEvent, AnswerFailure } from "@/shared/mentor/messages";

export interface ReadAnswer {
  text: string;
  /** Null if the stream closed without saying. */
  outcome: "done" | AnswerFailure | null;
}

/** Reads an answer's event stream from Node, a piece at a time. */
export class AnswerReader {
  private readonly answer: ReadAnswer = { text: "", outcome: null };
  private readonly events;

  constructor(response: Response) {
    if (!response.ok)
      throw new Error(`The stream was refused with ${response.status}`);
    this.events = response
      .body!.pipeThrough(new TextDecoderStream())
      .pipeThrough(new EventSourceParserStream())
      .getReader();
  }

  /** Reads until the text matches or the stream ends. */
  async until(pattern: RegExp): Promise<ReadAnswer> {
    while (!pattern.test(this.answer.text) && (await this.readEvent()));
    return { ...this.answer };
  }

  async toEnd(): Promise<ReadAnswer> {
    while (await this.readEvent());
    return { ...this.answer };
  }

  hangUp(): Promise<void> {
    return this.events.cancel();
  }

  private async readEvent(): Promise<boolean> {
    const { value } = await this.events.read();
    if (!value) return false;
    const { event, data } = {
      ...value,
      data: JSON.parse(value.data),
    } as AnswerEvent;
    if (event === "chunk") this.answer.text += data.text;
    else this.answer.outcome = event === "done" ? "done" : data.code;
    return true;
  }
}
