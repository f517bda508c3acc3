import type { Turn } from "@/server/mentor/chat/turns";
import type { PageSource } from "@/server/mentor/prompt/attachments";
import type { Exchange, Material } from "@/server/mentor/prompt/fit";
import {
  intentNotes,
  REPEAT_NOTE,
  WATCHFUL_NOTE,
} from "@/server/mentor/prompt/instructions";
import { type Page, pageAskedAbout } from "@/server/mentor/prompt/material";
import { inert } from "@/server/mentor/prompt/parts";
import type { Subject } from "@/server/mentor/prompt/subject";
import { concernIn } from "@/server/mentor/safety/concern";
import { foldText } from "@/shared/text/search";

/** A document this short is shown whole and sharp. */
const SHORT_DOCUMENT_PAGES = 3;
/** "Evet" or "12" twice is no repeated question. */
const SHORTEST_REPEAT = 15;

function attachedTo({ fileId, pick }: Turn): PageSource[] {
  if (!fileId) return [];
  if (!pick) return [{ fileId }];
  const boxes = pick.passage ? [pick.passage, pick.box] : [pick.box];
  return boxes.map((box) => ({ fileId, page: pick.page, box }));
}

function notesFor(turn: Turn, earlier: Turn[]): string[] {
  const { text, intent, fileId, pick } = turn;
  const folded = foldText(text);
  const isRepeat =
    !intent &&
    !fileId &&
    text.length >= SHORTEST_REPEAT &&
    earlier.slice(-5).some((other) => foldText(other.text) === folded);
  return [
    pick?.number ? `The picture is question ${pick.number}.` : "",
    text ? "" : "The student wants help with the attachment.",
    intent ? intentNotes[intent] : "",
    isRepeat ? REPEAT_NOTE : "",
    concernIn(earlier.at(-1)?.text ?? "") === "danger" ? WATCHFUL_NOTE : "",
  ];
}

/**
 * A thread as the model reads it. An exchange depends only on the turns up to it, so each
 * prompt extends the one before, and the engine need read only what is new.
 */
export function exchangesOf(
  turns: Turn[],
  subject: Subject | null,
  pagesOf: (source: PageSource) => Promise<Page[]>,
): Exchange[] {
  return turns.map((turn, index) => {
    const opening = index === 0 ? subject : null;
    const sources = [...(opening?.pictures ?? []), ...attachedTo(turn)];
    const hasFacts =
      turn.facts !== "" && turn.facts !== turns[index - 1]?.facts;

    const question = (): string => {
      const notes = [
        hasFacts && turn.facts,
        opening?.note,
        ...notesFor(turn, turns.slice(0, index)),
      ].filter(Boolean);
      const note =
        notes.length > 0 ? `\n\n<app>\n${notes.join("\n")}\n</app>` : "";
      return `${opening?.quoted ?? ""}${inert(turn.text)}${note}`.trim();
    };

    const material = async (): Promise<Material> => {
      const pages: Page[] = [];
      for (const source of sources) pages.push(...(await pagesOf(source)));
      const latest = turns.findLast(({ fileId }, at) => at <= index && fileId);
      if (
        !latest?.fileId ||
        latest.pick ||
        (latest.filePages ?? 0) <= SHORT_DOCUMENT_PAGES
      ) {
        return { pages };
      }
      const document = await pagesOf({ fileId: latest.fileId });
      return { pages, closeUp: pageAskedAbout(turn.text, document) };
    };

    return {
      question,
      // Chat templates want the two sides to alternate, also where an answer failed.
      answer: index === turns.length - 1 ? null : turn.answer || "…",
      isOwn: !turn.intent,
      hasFacts,
      hasMaterial: sources.length > 0,
      material,
    };
  });
}
