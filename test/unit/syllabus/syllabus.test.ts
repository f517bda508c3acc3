import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { examTypeSchema } from "@/shared/syllabus/exam-type";
import {
  examOf,
  findPart,
  findSubject,
  findTopic,
  trackOf,
  upcomingDates,
} from "@/shared/syllabus/syllabus";

const exams = examTypeSchema.options.map(examOf);
const topics = exams
  .flatMap((exam) => exam.subjects)
  .flatMap((subject) => subject.topics);
const questionsIn = (items: { questions: number }[]) =>
  items.reduce((total, item) => total + item.questions, 0);

test("topic ids never change, since students' records name them", () => {
  const released = readFileSync(
    new URL("released-topic-ids.txt", import.meta.url),
    "utf8",
  );
  expect(topics.map(({ id }) => id).sort()).toEqual(
    released.trim().split("\n").sort(),
  );
  expect(new Set(topics.map(({ id }) => id)).size).toBe(topics.length);
});

describe.each(exams)("$examType", (exam) => {
  test("parts add up to sections, and sections to papers", () => {
    for (const paper of exam.papers) {
      expect(questionsIn(paper.sections)).toBe(paper.questions);
      for (const section of paper.sections) {
        expect(questionsIn(section.parts)).toBe(section.questions);
        for (const part of section.parts)
          expect(findSubject(part.subjectId)).toBeDefined();
      }
    }
  });

  test("every topic is found by its id and has a weight", () => {
    for (const topic of exam.subjects.flatMap((subject) => subject.topics)) {
      expect(findTopic(topic.id)).toBe(topic);
      expect(topic.weight).toBeGreaterThanOrEqual(0);
    }
  });
});

test("a YKS track holds its own topics and answers half of AYT", () => {
  expect(examOf("YKS").tracks.map((track) => track.topics.length)).toEqual([
    313, 315, 309, 220, 190,
  ]);
  const { papers } = trackOf({ examType: "YKS", track: "yks.track.ea" });
  expect(papers.map(({ name, questions }) => [name, questions])).toEqual([
    ["TYT", 120],
    ["AYT", 80],
  ]);
});

test("a track of another exam gives way to this exam's first", () => {
  expect(trackOf({ examType: "LGS", track: "yks.track.ea" }).id).toBe(
    "lgs.track.genel",
  );
});

test("a group's figure weights its topics without being shown as theirs", () => {
  expect(findTopic("ales.sozel-mantik.siralama-sorulari")).toMatchObject({
    groupName: "Sözel Mantık",
    avgQuestions: null,
    weight: 8 / 3,
  });
});

test("unknown ids find nothing", () => {
  for (const id of ["", "yks", "yks.", "constructor.x", "lgs.fen.yok"]) {
    expect(findTopic(id)).toBeUndefined();
    expect(findPart(id)).toBeUndefined();
  }
});

test("official dates are offered until they pass", () => {
  expect(upcomingDates("ALES", "2027-07-11").map(({ name }) => name)).toEqual([
    "ALES/2",
    "ALES/3",
  ]);
  expect(upcomingDates("LGS", "2027-06-14")).toEqual([]);
});
