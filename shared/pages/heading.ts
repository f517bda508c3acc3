import type { PageReading } from "@/shared/pages/reading";
import type { ExamType } from "@/shared/syllabus/exam-type";
import { examOf } from "@/shared/syllabus/syllabus";
import type { Subject, Topic } from "@/shared/syllabus/types";
import { foldText } from "@/shared/text/search";

type Match = Pick<PageReading, "heading" | "topicId" | "subjectId">;

const PAPER = /\b(tyt|ayt|ydt)\b/g;
/** Words that books print around a topic's name, and roman numerals as OCR gives them. */
const FILLER =
  /^(ve|ile|test\w{0,4}|konu(su)?|kazanim|kavrama|tarama|unite|bolum|sinif|soru(lari)?|bankasi|[ta]yt|yd[ts]|ornek|yks|ygs|lgs|kpss|ales|dgs|[ivxl]{1,4}|\w)$/;

function keywords(text: string): string[] {
  return (
    foldText(text)
      .replaceAll("'", "")
      .match(/[a-z]+/g) ?? []
  ).filter((word) => !FILLER.test(word));
}

function onlyOne<Item>(items: Item[]): Item | undefined {
  return new Set(items).size === 1 ? items[0] : undefined;
}

const isSame = (words: string[], name: string): boolean =>
  words.length > 0 && words.join("") === keywords(name).join("");

/** "Kümeler" for "Kümeler ve Kartezyen Çarpım", or "Rasyonel Sayılar" for "Rasyonel ve Ondalık Sayılar". */
function isPartOf(words: string[], name: string): boolean {
  const all = keywords(name);
  if (!words.every((word) => all.includes(word))) return false;
  return (
    words.length > 1 ||
    name.split(/ ve |[,(]/).some((part) => isSame(words, part))
  );
}

function namesSubject(words: string[], { name }: Subject): boolean {
  return isSame(words[0] === "temel" ? words.slice(1) : words, name);
}

/** The topics that one line could mean. */
function topicsFor(words: string[], subjects: Subject[]): Topic[] {
  const topics = subjects.flatMap((subject) => subject.topics);
  const readings = [
    topics.filter(({ name }) => isSame(words, name)),
    subjects.flatMap((subject) =>
      subject.topics.filter(({ name }) =>
        isSame(words, `${subject.name} ${name}`),
      ),
    ),
    topics.filter(({ groupName }) => isSame(words, groupName ?? "")),
  ];
  const whole = readings.find((found) => found.length > 0);
  if (whole) return whole;
  // A part of one name is no proof where other names hold the same words.
  const holders = topics.filter(({ name }) =>
    words.every((word) => keywords(name).includes(word)),
  );
  return holders.some(({ name }) => isPartOf(words, name)) ? holders : [];
}

/** The subjects that fit what the page prints about its paper ("TYT") and subject ("Fizik"). */
function subjectsFor(headings: string[], examType: ExamType): Subject[] {
  const paper = onlyOne(foldText(headings.join(" ")).match(PAPER) ?? []);
  const tests = [
    ({ name }: Subject) => foldText(name).startsWith(`${paper} `),
    (subject: Subject) =>
      headings.some((heading) => namesSubject(keywords(heading), subject)),
  ];
  return tests.reduce(
    (subjects, fits) =>
      subjects.some(fits) ? subjects.filter(fits) : subjects,
    examOf(examType).subjects,
  );
}

/** Logos and mottoes stand in a header too, so a line counts only if it names a subject or a kind of test. */
function titleAmong(headings: string[], subjects: Subject[]): string | null {
  return (
    headings.find((heading) =>
      subjects.some((subject) => namesSubject(keywords(heading), subject)),
    ) ??
    headings.find((heading) =>
      /\b(deneme|tekrar|test)/.test(foldText(heading)),
    ) ??
    null
  );
}

/**
 * Looks for a page's topic in its headings. A whole line has to be the topic's name, and
 * of exactly one topic: an empty topic costs the student a tap, but a wrong one goes unnoticed.
 */
export function matchHeadings(headings: string[], examType?: ExamType): Match {
  const subjects = examType ? subjectsFor(headings, examType) : [];
  const lines = headings
    .map((heading) => ({ heading, words: keywords(heading) }))
    .filter(
      ({ words }) => !subjects.some((subject) => namesSubject(words, subject)),
    )
    .map(({ heading, words }) => ({
      heading,
      topics: topicsFor(words, subjects),
    }))
    .filter(({ topics }) => topics.length > 0);

  const named = lines.flatMap(({ heading, topics }) =>
    topics.length === 1 ? [{ heading, ...topics[0]! }] : [],
  );
  // A chapter's title may be a topic's name too; a topic printed under it is the more exact.
  const exact = named.filter(
    ({ id, name }) =>
      !named.some((other) => other.id !== id && other.groupName === name),
  );
  const topic = exact.find(
    ({ id }) => id === onlyOne(exact.map((other) => other.id)),
  );
  const subjectIds = lines.length
    ? lines.flatMap(({ topics }) => topics.map(({ subjectId }) => subjectId))
    : subjects.map(({ id }) => id);
  return {
    heading: (topic ?? lines[0])?.heading ?? titleAmong(headings, subjects),
    topicId: topic?.id ?? null,
    subjectId: topic?.subjectId ?? onlyOne(subjectIds) ?? null,
  };
}
