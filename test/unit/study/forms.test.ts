import { expect, test } from "vitest";
import { examFormSchema, studyLogFormSchema } from "@/shared/study/forms";

const TODAY = "2027-01-07";
const form = {
  examType: "LGS",
  track: null,
  examDate: TODAY,
  dailyMinutes: " 30 ",
  weekdays: Array(7).fill("full"),
};

test("today's date and minutes with stray spaces are taken", () => {
  expect(examFormSchema(TODAY).parse(form)).toMatchObject({
    examDate: TODAY,
    dailyMinutes: 30,
  });
});

test.each([
  ["examType", "", "exam_required"],
  ["track", "", "track_required"],
  ["examDate", "", "exam_date_invalid"],
  ["examDate", "2027-02-30", "exam_date_invalid"],
  ["examDate", "2027-01-06", "exam_date_past"],
  ["examDate", "2072-06-13", "exam_date_far"],
  ...["", "29", "721", "90.5", "1e2", "-60", "iki saat"].map((typed) => [
    "dailyMinutes",
    typed,
    "daily_minutes_range",
  ]),
])("%s %j is refused with %s", (field, typed, message) => {
  const { error } = examFormSchema(TODAY).safeParse({
    ...form,
    [field]: typed,
  });
  expect(error?.issues).toMatchObject([{ path: [field], message }]);
});

test("a study log needs minutes, and no questions", () => {
  expect(
    studyLogFormSchema.parse({ minutes: "20", questionsSolved: "" }),
  ).toEqual({ minutes: 20, questionsSolved: 0 });
  const { error } = studyLogFormSchema.safeParse({
    minutes: "",
    questionsSolved: "9999",
  });
  expect(error?.issues.map(({ message }) => message)).toEqual([
    "log_minutes_range",
    "log_questions_range",
  ]);
});
