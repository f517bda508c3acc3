import { type Section, sectionsOf } from "@/lib/mentor/answer-sections";
import { isAnswering, type Turn } from "@/lib/mentor/turns";

/** Each card is a row of its own, so that scrolling and streaming draw a little at a time. */
export type Row = { key: string } & (
  | { type: "asked" | "ending"; turn: Turn }
  | {
      type: "section";
      section: Section;
      isStreaming: boolean;
      /** The turn, if it sent whole pages, whose questions can be told apart. */
      pagesTurnId: string | null;
    }
);

const known = new WeakMap<Turn, Row[]>();

function rowsOfTurn(turn: Turn): Row[] {
  const isStreaming = isAnswering(turn.answer);
  const sections = sectionsOf(turn.answer.text, isStreaming);
  const hasPages = turn.attachment && !turn.attachment.pick;
  return [
    { key: turn.id, type: "asked", turn },
    ...sections.map((section, at): Row => ({
      key: `${turn.id}/${at}`,
      type: "section",
      section,
      isStreaming: isStreaming && at === sections.length - 1,
      pagesTurnId: hasPages ? turn.id : null,
    })),
    { key: `${turn.id}/ending`, type: "ending", turn },
  ];
}

/** Only a turn that has changed is cut again. */
export function rowsOf(turns: Turn[]): Row[] {
  return turns.flatMap((turn) => {
    const rows = known.get(turn) ?? rowsOfTurn(turn);
    known.set(turn, rows);
    return rows;
  });
}
