import { useTranslation } from "@/hooks/ui/use-translation";
import type { PageQuestion } from "@/shared/notebook/questions";

/** By printed number. A place on the page counts as the number only where none is printed. */
export function useQuestionName(
  questions: readonly PageQuestion[],
): (question: PageQuestion) => string {
  const { t } = useTranslation("notebook");
  const isNumbered = questions.some(({ number }) => number !== null);
  return (question) => {
    const place = questions.indexOf(question) + 1;
    if (!question.box) return t("question.pin", { number: place });
    if (question.number === null && isNumbered)
      return t("question.box", { number: place });
    return t("question.numbered", { number: question.number ?? place });
  };
}
