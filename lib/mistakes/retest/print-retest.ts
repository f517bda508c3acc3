import type { TFunction } from "i18next";
import type { DeviceFiles } from "@/lib/files/device-files";
import { plainText } from "@/lib/formulas/plain-text";
import { sourceLine, topicName } from "@/lib/mistakes/labels";
import { printableUri, printPages } from "@/lib/mistakes/retest/printer";
import { retestHtml } from "@/lib/mistakes/retest/retest-html";
import { AppError } from "@/shared/api/error";
import type { Mistake } from "@/shared/mistakes/mistake";

/** More than any paper of the exams, and as many pictures as a cheap phone holds at once. */
const MOST_QUESTIONS = 200;

export async function printRetest(
  files: DeviceFiles,
  mistakes: readonly Mistake[],
  { t, date }: { t: TFunction<"mistakes">; date: string },
): Promise<void> {
  if (mistakes.length > MOST_QUESTIONS) {
    throw new AppError(
      0,
      "retest_too_long",
      `A retest takes up to ${MOST_QUESTIONS} questions.`,
    );
  }
  const uris = new Map<string, string>();
  for (const { fileId } of mistakes.flatMap(({ pictures }) => pictures)) {
    if (fileId && !uris.has(fileId))
      uris.set(fileId, await printableUri(await files.uri(fileId)));
  }
  const questions = mistakes.map((mistake) => ({
    ...mistake,
    text: plainText(mistake.questionText),
    source: sourceLine(
      { ...mistake, pageTitle: topicName(mistake) ?? mistake.pageTitle },
      t,
    ),
  }));
  const title = t("print.title");
  await printPages(
    retestHtml({
      title,
      keyTitle: t("print.answerKey"),
      date,
      questions,
      uris,
    }),
    title,
  );
}
