import type { Database } from "@/server/database/database";
import type { PageSource } from "@/server/mentor/prompt/attachments";
import { inert } from "@/server/mentor/prompt/parts";
import { describeTask, topicName } from "@/server/mentor/prompt/student-facts";
import { clip } from "@/server/mentor/text";
import { readRecord } from "@/server/sync/read";
import type { About } from "@/shared/mentor/messages";
import { resolveItem } from "@/shared/mistakes/mistake";
import { boxInFrame, coversOn, isCut } from "@/shared/mistakes/picture";
import type { Area, Picture } from "@/shared/mistakes/records";

/** What a thread was opened from, as its first message shows it to the model. */
export interface Subject {
  note: string;
  /** The student's own stored words. */
  quoted: string;
  pictures: PageSource[];
}

const QUOTED_LENGTH = 3000;

function noteOnly(note: string): Subject {
  return { note, quoted: "", pictures: [] };
}

function quote(name: string, text: string): string {
  if (!text) return "";
  return `<attachment name="${name}">${inert(clip(text, QUOTED_LENGTH))}</attachment>\n`;
}

/** The model sees a picture as the student does: what they covered stays covered. */
function asShown(picture: Picture, allCovers: Area[]): PageSource[] {
  const { fileId, box } = picture;
  if (!fileId) return [];
  const covers = coversOn(picture, allCovers).map((cover) => cover.box);
  return isCut(picture)
    ? [{ fileId, covers: covers.map((cover) => boxInFrame(box, cover)) }]
    : [{ fileId, box, covers }];
}

async function readMistake(
  db: Database,
  userId: string,
  id: string,
): Promise<Subject | null> {
  const item = await readRecord(db, userId, "mistakeItem", id);
  if (!item) return null;
  const mistake = resolveItem(
    item,
    await readRecord(db, userId, "mistakeCrop", id),
  );
  const topic = topicName(mistake.topicId);
  const note = [
    "The attached question is one that the student got wrong, from their mistake notebook.",
    topic && `Its topic is ${topic}.`,
    mistake.answer &&
      `Its stored correct option is ${mistake.answer}. Solve it yourself first. If you cannot reach ${mistake.answer}, say so plainly, and never bend the steps to fit it.`,
  ];
  return {
    note: note.filter(Boolean).join(" "),
    quoted:
      quote("question", mistake.questionText) +
      quote("student's note", mistake.note),
    pictures: mistake.pictures.flatMap((picture) =>
      asShown(picture, mistake.covers),
    ),
  };
}

/** Null for a mistake that the server does not have. */
export async function readSubject(
  db: Database,
  userId: string,
  about: About | null,
): Promise<Subject | null> {
  switch (about?.type) {
    case "mistake":
      return readMistake(db, userId, about.mistakeId);
    case "task":
      return noteOnly(
        `This chat is about a task in the plan: ${describeTask(about)}.`,
      );
    case "topic":
      return noteOnly(
        `This chat is about ${topicName(about.topicId) ?? "a topic"}.`,
      );
    default:
      return noteOnly("");
  }
}
