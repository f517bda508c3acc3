import { mockProblem } from "@/shared/mocks/validate";
import { examTypeSchema } from "@/shared/syllabus/exam-type";
import { daySchema } from "@/shared/time/day-schema";
import { z } from "@/shared/zod";

const count = z.int().min(0).max(200);

/** Counts for a whole section, or for one part of it (Fizik within Fen): `section` is the id of either. */
export const mockSectionSchema = z.object({
  section: z.string().max(100),
  correct: count,
  wrong: count,
  blank: count,
});
export type MockSection = z.infer<typeof mockSectionSchema>;

export const mockExamSchema = z
  .object({
    examType: examTypeSchema,
    paper: z.string().max(100),
    date: daySchema,
    /** A section that was not taken is absent. */
    sections: z.array(mockSectionSchema).min(1).max(30),
    /** When it was first entered, which orders mocks of the same day. */
    createdAt: z.iso.datetime({ offset: true }).optional(),
  })
  .superRefine((mock, context) => {
    const message = mockProblem(mock);
    if (message)
      context.addIssue({ code: "custom", message, path: ["sections"] });
  });
export type MockExam = z.infer<typeof mockExamSchema>;

export const mockKinds = { mockExam: mockExamSchema };
