import type { MockExam, MockSection } from "@/shared/mocks/records";
import {
  examOf,
  findPaper,
  findPart,
  findSection,
} from "@/shared/syllabus/syllabus";

/** "YKS TYT", or just "LGS" for an exam with one paper. */
export function paperName({
  examType,
  paper,
}: Pick<MockExam, "examType" | "paper">): string {
  return examOf(examType).papers.length > 1
    ? `${examType} ${findPaper(paper)?.name}`
    : examType;
}

export function entryName({ section }: MockSection): string {
  return (findSection(section) ?? findPart(section))?.name ?? section;
}
