import type { ExamType } from "./exam-type";
import type { Exam, Paper, Subject, Track } from "./types";

/** Questions per exam: the topic's own figure, the key of the group that has it, or unknown. */
type Figure = number | string | null;

interface SubjectData {
  id: string;
  name: string;
  groups: [key: string, name: string, avgQuestions: number][];
  topics: [slug: string, name: string, figure: Figure][];
}

interface TrackData {
  id: string;
  name: string;
  sectionIds: string[];
}

/** The shape of the files in `data/`. */
export interface ExamData extends Omit<
  Exam,
  "examType" | "tracks" | "subjects"
> {
  tracks: TrackData[];
  subjects: SubjectData[];
}

export function expandExam(examType: ExamType, data: ExamData): Exam {
  const subjects = data.subjects.map((subject) =>
    expandSubject(examType, subject, questionsOn(subject.id, data.papers)),
  );
  const tracks = data.tracks.map((track) =>
    expandTrack(track, data.papers, subjects),
  );
  return { ...data, examType, subjects, tracks };
}

function questionsOn(subjectId: string, papers: Paper[]): number {
  return papers
    .flatMap((paper) => paper.sections)
    .flatMap((section) => section.parts)
    .filter((part) => part.subjectId === subjectId)
    .reduce((total, part) => total + part.questions, 0);
}

function expandSubject(
  examType: ExamType,
  data: SubjectData,
  questions: number,
): Subject {
  const topics = data.topics.map(([slug, name, figure], order) => {
    const group = data.groups.find(([key]) => key === figure);
    const avgQuestions = typeof figure === "number" ? figure : null;
    const evenShare = group
      ? group[2] / data.topics.filter((topic) => topic[2] === figure).length
      : questions / data.topics.length;
    return {
      id: `${data.id}.${slug}`,
      examType,
      subjectId: data.id,
      name,
      order,
      groupName: group?.[1] ?? null,
      avgQuestions,
      weight: avgQuestions ?? evenShare,
    };
  });
  return { id: data.id, name: data.name, topics };
}

function expandTrack(
  data: TrackData,
  allPapers: Paper[],
  allSubjects: Subject[],
): Track {
  const papers = allPapers.flatMap((paper) => {
    const sections = paper.sections.filter(({ id }) =>
      data.sectionIds.includes(id),
    );
    const questions = sections.reduce(
      (total, section) => total + section.questions,
      0,
    );
    return sections.length > 0 ? [{ ...paper, sections, questions }] : [];
  });
  const subjects = allSubjects.filter(({ id }) => questionsOn(id, papers) > 0);
  const topics = subjects.flatMap((subject) => subject.topics);
  return { id: data.id, name: data.name, papers, subjects, topics };
}
