import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { AddedSheet } from "@/components/mistakes/added-sheet";
import { Hint } from "@/components/notebook/hint";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { useAddMistakes } from "@/hooks/mistakes/use-add-mistakes";
import { type NextPage, useNextPage } from "@/hooks/notebook/use-next-page";
import { useQuestionName } from "@/hooks/notebook/use-question-name";
import { useOnline } from "@/hooks/ui/use-online";
import { useTranslation } from "@/hooks/ui/use-translation";
import { delayedPages } from "@/lib/notebook/find-questions";
import type {
  QuestionMarker,
  ShownQuestion,
} from "@/lib/notebook/question-marker";
import { joinBoxes } from "@/shared/geometry/box";
import { toFractions } from "@/shared/notebook/page-space";
import { questionWithId } from "@/shared/notebook/questions";
import type { Stored } from "@/shared/sync/kinds";

export interface MarkPanelProps {
  marker: QuestionMarker;
  page: Stored<"notebookPage">;
  questions: readonly ShownQuestion[];
}

function idsToAdd(questions: readonly ShownQuestion[]): string[] {
  return questions
    .filter(({ isWrong, isAdded }) => isWrong && !isAdded)
    .map(({ id }) => id);
}

export function MarkPanel(props: MarkPanelProps): ReactElement {
  const { marker, page, questions } = props;
  const { t } = useTranslation("notebook");
  const adding = useAddMistakes();
  const nextPage = useNextPage(page);
  const active = questionWithId(questions, useStore(marker.activeId));
  const wrongIds = idsToAdd(questions);

  function close(): void {
    adding.close();
    marker.settle();
  }

  return (
    <>
      {active ? (
        <QuestionActions {...props} question={active} />
      ) : (
        <PageStatus {...props} nextPage={nextPage} />
      )}
      <Button
        label={t("mark.add")}
        disabled={wrongIds.length === 0}
        className="px-3"
        onPress={() => adding.add(page.id, wrongIds)}
      />
      <AddedSheet adding={{ ...adding, close }} onNextPage={nextPage?.open} />
    </>
  );
}

function PageStatus({
  page,
  questions,
  nextPage,
}: MarkPanelProps & { nextPage: NextPage | undefined }): ReactElement {
  const { t } = useTranslation("notebook");
  const isOnline = useOnline();
  const isDelayed = useStore(delayedPages, (delayed) => page.id in delayed);
  const isFinding = page.awaitsReading && isOnline && !isDelayed;

  function status(): string {
    if (page.awaitsReading)
      return t(isFinding ? "mark.finding" : "mark.findingLater");
    if (questions.length > 0) return t("mark.hint");
    return t(page.imageFileId ? "mark.noneFound" : "mark.nothingWritten");
  }

  return (
    <Hint text={status()} isBusy={isFinding}>
      {nextPage && (
        <Button
          compact
          variant="tinted"
          icon={nextPage.isCamera ? "photo-camera" : "arrow-forward"}
          label={t("mark.nextPage")}
          busy={nextPage.isBusy}
          onPress={nextPage.open}
        />
      )}
    </Hint>
  );
}

function QuestionActions({
  marker,
  page,
  questions,
  question,
}: MarkPanelProps & { question: ShownQuestion }): ReactElement {
  const { t } = useTranslation("notebook");
  const navigation = useNavigation();
  const name = useQuestionName(questions)(question);
  const { imageFileId: fileId, height } = page;
  const { region, passage, number, isAdded } = question;
  const label = isAdded ? t("question.added", { name }) : name;
  const count = idsToAdd(questions).length;
  const box = toFractions(
    passage ? joinBoxes(passage, region) : region,
    height,
  );

  return (
    <Hint text={count > 0 ? `${label}\n${t("mark.count", { count })}` : label}>
      <IconButton
        icon="delete-outline"
        color="muted"
        label={t("mark.removeBox")}
        onPress={() => marker.remove(question)}
      />
      {fileId !== null && (
        <Button
          compact
          variant="tinted"
          icon="auto-awesome"
          label={t("mark.ask")}
          onPress={() =>
            navigation.navigate("Conversation", {
              attach: { fileId, pick: { page: 1, box, number } },
            })
          }
        />
      )}
    </Hint>
  );
}
