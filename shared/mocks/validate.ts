import { addCounts, questionsIn } from "@/shared/mocks/net";
import type { MockSection } from "@/shared/mocks/records";
import type { ExamType } from "@/shared/syllabus/exam-type";
import { examOf } from "@/shared/syllabus/syllabus";
import type { Part, Section } from "@/shared/syllabus/types";

/** A section's one entry, or the entries of its parts. */
export function entriesIn(
  section: Section,
  entries: readonly MockSection[],
): MockSection[] {
  return entries.filter(
    (entry) =>
      entry.section === section.id ||
      section.parts.some(({ id }) => id === entry.section),
  );
}

/** The section, or else its part, that was given more answers than it has questions. */
export function overfilled(
  section: Section,
  entries: readonly MockSection[],
): Section | Part | undefined {
  const own = entriesIn(section, entries);
  if (questionsIn(addCounts(own)) > section.questions) return section;
  return section.parts.find(
    (part) =>
      !part.approximate &&
      own.some(
        (entry) =>
          entry.section === part.id && questionsIn(entry) > part.questions,
      ),
  );
}

/** Why these results cannot be real, if they cannot. */
export function mockProblem(mock: {
  examType: ExamType;
  paper: string;
  sections: MockSection[];
}): string | undefined {
  const paper = examOf(mock.examType).papers.find(
    ({ id }) => id === mock.paper,
  );
  if (!paper) return `${mock.examType} has no paper "${mock.paper}"`;

  const stray = mock.sections.find((entry) =>
    paper.sections.every((section) => entriesIn(section, [entry]).length === 0),
  );
  if (stray) return `${paper.name} has no section "${stray.section}"`;

  for (const section of paper.sections) {
    const ids = entriesIn(section, mock.sections).map((entry) => entry.section);
    if (
      new Set(ids).size < ids.length ||
      (ids.length > 1 && ids.includes(section.id))
    )
      return `${section.name} is given twice`;
    const over = overfilled(section, mock.sections);
    if (over) return `${over.name} has only ${over.questions} questions`;
  }
  return undefined;
}
