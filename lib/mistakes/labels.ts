import type { TFunction } from "i18next";
import type { MistakeCrop } from "@/shared/mistakes/records";
import { findSubject, findTopic } from "@/shared/syllabus/syllabus";

type Translate = TFunction<"mistakes">;

/** The topic's name, or the subject's where only that is known. */
export function topicName({
  topicId,
  subjectId,
}: Pick<MistakeCrop, "topicId" | "subjectId">): string | undefined {
  return (findTopic(topicId ?? "") ?? findSubject(subjectId ?? ""))?.name;
}

export function questionName(
  { questionNumber: number }: MistakeCrop,
  t: Translate,
): string {
  return number === null ? t("question") : t("questionNumber", { number });
}

/** "Question 7 · p. 42 · Kareköklü İfadeler", with whatever is known. */
export function sourceLine(crop: MistakeCrop, t: Translate): string {
  return [
    crop.questionNumber !== null && questionName(crop, t),
    crop.pageNumber !== null && t("pageNumber", { number: crop.pageNumber }),
    crop.pageTitle,
  ]
    .filter(Boolean)
    .join(" · ");
}
