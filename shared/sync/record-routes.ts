import type { Route } from "@/shared/api/route";
import {
  mistakeCropSchema,
  mistakeItemSchema,
} from "@/shared/mistakes/records";
import { mockExamSchema, mockSectionSchema } from "@/shared/mocks/records";
import { analysisSchema } from "@/shared/mocks/routes";
import { wholePageSchema } from "@/shared/notebook/whole-page";
import {
  planSchema,
  profileSchema,
  studyLogSchema,
  taskSchema,
  topicProgressSchema,
} from "@/shared/study/records";
import { recordIdSchema } from "@/shared/sync/envelope";
import { daySchema } from "@/shared/time/day-schema";
import { z } from "@/shared/zod";

type Shape = Record<string, z.ZodType>;

export interface Identity {
  id: string;
  userId: string;
  updatedAt: string;
}

export interface RecordRoutes<Given, Shown> {
  get: Route & { reply: z.ZodType<Shown & Identity> };
  put: Route & {
    body: z.ZodType<Partial<Given> & { updatedAt?: string }>;
    reply: z.ZodType<Shown & Identity>;
  };
}

const instant = z.iso.datetime({ offset: true });

/** A field that a PUT leaves out keeps its stored value, so no default may fill it in. */
function optional(shape: Shape): Shape {
  return Object.fromEntries(
    Object.entries(shape).map(([name, field]) => [
      name,
      z.optional(field instanceof z.ZodDefault ? field.unwrap() : field),
    ]),
  );
}

function routesFor<
  Given extends Shape,
  Derived extends Shape = Record<never, never>,
>(
  path: string,
  noun: string,
  given: Given,
  derived?: Derived,
): RecordRoutes<
  z.output<z.ZodObject<Given>>,
  z.output<z.ZodObject<Omit<Given, keyof Derived> & Derived>>
> {
  const shared = {
    path,
    access: "student",
    params: path.endsWith(":id") ? z.object({ id: recordIdSchema }) : undefined,
    reply: z.object({
      id: recordIdSchema,
      userId: z.uuid(),
      ...given,
      ...derived,
      updatedAt: instant,
    }),
  };
  const body = z.object(optional({ ...given, updatedAt: instant }));
  // Zod cannot infer the type of an object whose shape is itself generic.
  return {
    get: { ...shared, method: "GET", summary: `Read ${noun}` },
    put: {
      ...shared,
      method: "PUT",
      summary: `Write ${noun}, unless it has a later version`,
      body,
    },
  } as never;
}

/** Each record whole, with its derived fields, for programs other than the app. */
export const recordRoutes = {
  profile: routesFor("/profile", "the student's profile", profileSchema.shape, {
    streak: z.int(),
    lastStudyDate: daySchema.nullable(),
  }),
  topicProgress: routesFor(
    "/topic-progress/:id",
    "a topic's progress",
    topicProgressSchema.shape,
  ),
  plan: routesFor("/plans/:id", "a weekly plan", planSchema.shape),
  task: routesFor("/tasks/:id", "a task", {
    ...taskSchema.shape,
    done: z.boolean(),
    doneAt: instant.nullable(),
  }),
  studyLog: routesFor(
    "/study-logs/:id",
    "a study log entry",
    studyLogSchema.shape,
  ),
  mockExam: routesFor("/mock-exams/:id", "a mock exam", mockExamSchema.shape, {
    ...analysisSchema.shape,
    totalNet: z.number(),
    sections: z.array(
      mockSectionSchema.extend({ mockExamId: recordIdSchema, net: z.number() }),
    ),
  }),
  notebookPage: routesFor(
    "/notebook-pages/:id",
    "a notebook page",
    wholePageSchema.shape,
  ),
  mistakeItem: routesFor(
    "/mistake-items/:id",
    "a mistake item",
    mistakeItemSchema.shape,
    mistakeCropSchema.shape,
  ),
};
