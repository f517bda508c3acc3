import type { TFunction } from "i18next";
import { subjectLook } from "@/components/study/subject-look";
import type { Tone } from "@/constants/theme";
import { activityOf, mockName, type Work } from "@/shared/plan/task";
import { findSubject, findTopic } from "@/shared/syllabus/syllabus";

export interface TaskLook {
  title: string;
  /** What it belongs to, shown in its hue. */
  source: string;
  detail: string;
  tone: Tone;
}

export function taskLook(task: Work, t: TFunction<"study">): TaskLook {
  const covers = task.covers ?? "";
  switch (activityOf(task)) {
    case "topic": {
      const topic = findTopic(task.topicId!);
      const title = topic?.name ?? t("task.unknownTopic");
      return {
        ...ofSubject(topic?.subjectId ?? ""),
        title,
        detail: t(`task.kind.${task.kind}`),
      };
    }
    case "recap":
      return {
        ...ofSubject(covers),
        title: t("task.recap"),
        detail: t("task.recapHint"),
      };
    case "mock":
      return {
        title: t("task.mock", { name: mockName(covers) }),
        source: task.questions
          ? t("task.questions", { count: task.questions })
          : "",
        detail: t("task.mockHint"),
        tone: "secondary",
      };
    case "mockReview":
      return {
        title: t("task.mockReview"),
        source: mockName(covers),
        detail: t("task.mockReviewHint"),
        tone: "secondary",
      };
    case "mistakes":
      return {
        title: t("task.mistakes"),
        source: t("task.notebook"),
        detail: t("task.kind.review"),
        tone: "warning",
      };
  }
}

function ofSubject(subjectId: string): Pick<TaskLook, "source" | "tone"> {
  return {
    source: findSubject(subjectId)?.name ?? "",
    tone: subjectLook(subjectId).tone,
  };
}
