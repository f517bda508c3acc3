import type { FileType } from "@/shared/files/routes";
import type {
  AnswerFailure,
  Intent,
  Message,
  PickedQuestion,
} from "@/shared/mentor/messages";

export interface Attachment {
  fileId: string;
  type: FileType;
  pages: number;
  pick: PickedQuestion | null;
}

export interface Answer extends Pick<Message, "text" | "status" | "reported"> {
  /** `connection_lost` is this device's view: the server may well have the whole answer. */
  failure: AnswerFailure | "connection_lost" | null;
}

/** A student's message. */
export interface Asked {
  id: string;
  text: string;
  attachment: Attachment | null;
  intent: Intent | null;
}

export interface Turn extends Asked {
  answer: Answer;
}

export const NO_ANSWER: Answer = {
  text: "",
  status: "sending",
  failure: null,
  reported: false,
};

export function isAnswering({ status }: Answer): boolean {
  return status === "sending" || status === "streaming";
}

export function pagesOf({ pages }: Attachment): number[] {
  return Array.from({ length: pages }, (_, at) => at + 1);
}

function attachmentOf(message: Message): Attachment | null {
  const { attachmentPath: fileId, attachmentType: type, pick } = message;
  return fileId && type
    ? { fileId, type, pick, pages: message.attachmentPages ?? 1 }
    : null;
}

export function turnsOf(messages: Message[]): Turn[] {
  const answers = new Map<string, Answer>();
  for (const {
    role,
    questionId,
    text,
    status,
    failure,
    reported,
  } of messages) {
    if (role === "mentor")
      answers.set(questionId, { text, status, failure, reported });
  }
  return messages
    .filter(({ role }) => role === "user")
    .map((message) => ({
      id: message.questionId,
      text: message.text,
      attachment: attachmentOf(message),
      intent: message.intent,
      answer: answers.get(message.questionId) ?? NO_ANSWER,
    }));
}

export function answerBefore(turns: Turn[], id: string): string {
  return (
    turns[turns.findIndex((turn) => turn.id === id) - 1]?.answer.text ?? ""
  );
}

/** The photo or PDF that a turn is about: its own, or the latest before it. */
export function attachmentFor(turns: Turn[], id: string): Attachment | null {
  const upTo = turns.slice(0, turns.findIndex((turn) => turn.id === id) + 1);
  return upTo.findLast((turn) => turn.attachment)?.attachment ?? null;
}

/** The best explanation of a question: the full solution if a chip asked for one, else its own answer. */
export function explanationFor(turns: Turn[], id: string): string {
  const [own, ...later] = turns.slice(
    turns.findIndex((turn) => turn.id === id),
  );
  const nextQuestion = later.findIndex(
    ({ intent }) => !intent || intent === "similar",
  );
  const solutions = later
    .slice(0, nextQuestion < 0 ? undefined : nextQuestion)
    .filter(({ intent }) => intent === "full_solution");
  const best = [own, ...solutions].findLast(
    (turn) => turn?.answer.status === "done",
  );
  return best?.answer.text ?? "";
}
