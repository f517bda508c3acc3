import type { NewFields } from "@/shared/sync/kinds";
import { examOf } from "@/shared/syllabus/syllabus";

const paper = examOf("YKS").papers[0]!;

export const sampleProfile: NewFields<"profile"> = {
  examType: "LGS",
  examDate: "2099-06-13",
  dailyMinutes: 120,
};

export const samplePage: NewFields<"notebookPage"> = {
  title: "Türev",
  createdAt: "2027-01-04T09:00:00.000Z",
  height: 1800,
  imageFileId: null,
  pdf: null,
  awaitsReading: false,
};

export function sampleMock(correct = 30): NewFields<"mockExam"> {
  return {
    examType: "YKS",
    paper: paper.id,
    date: "2027-01-04",
    sections: [{ section: paper.sections[0]!.id, correct, wrong: 8, blank: 2 }],
  };
}

export function sampleMistake(
  note = "",
  imagePath = "",
): NewFields<"mistakeItem"> {
  return { note, imagePath, createdAt: "2027-01-04T09:00:00.000Z" };
}

/** A batch of strokes, each of 100 points and about 650 characters. */
export function sampleInk(strokes = 1, startedAt = 0): NewFields<"inkBatch"> {
  const steps = Array.from({ length: 200 }, (_, index) => 10 + (index % 80));
  return {
    startedAt,
    strokes: Array.from({ length: strokes }, () => ({
      steps,
      color: "black",
      width: 3,
    })),
    erasures: {},
  };
}

export function sampleCrop(fileId: string): NewFields<"mistakeCrop"> {
  const box = { x: 0, y: 0, w: 1, h: 1 };
  return {
    pictures: [{ sheet: "page", box, aspect: 1.5, fileId }],
    pin: null,
    pageTitle: "Türev",
    pageNumber: 42,
    questionNumber: 7,
    questionText: "",
    mentorNote: "",
    subjectId: null,
    topicId: null,
  };
}
