import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { OptionRow } from "@/components/mistakes/option-row";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { View } from "@/components/ui/view";
import { useMistake } from "@/hooks/mistakes/use-mistakes";
import type { Round } from "@/hooks/mistakes/use-round";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Mistake } from "@/shared/mistakes/mistake";
import type { RoundAnswer } from "@/shared/mistakes/round";

interface AnswerPanelProps {
  mistake: Mistake;
  round: Round;
  given: RoundAnswer | undefined;
}

/** One tap answers, and the verdict takes the options' place. */
export function AnswerPanel({
  mistake,
  round,
  given,
}: AnswerPanelProps): ReactElement {
  const { t } = useTranslation("mistakes");
  const navigation = useNavigation();
  const format = useFormat();
  // The round's copy gets its new due day a moment after the verdict shows.
  const {
    id: mistakeId,
    answer,
    due,
    reviewed,
  } = useMistake(mistake.id) ?? mistake;
  function outlook(): string {
    if (reviewed) return t("item.reviewedHint");
    return due
      ? t("item.comesBack", { date: format.date(due, "withWeekday") })
      : t("solve.mastered");
  }

  if (!given) {
    return (
      <>
        <OptionRow
          label={t("solve.yourAnswer")}
          value={null}
          including={answer}
          onChange={(choice) => round.answer(choice, choice === answer)}
        />
        <Button
          compact
          variant="plain"
          className="-mb-2"
          label={t("solve.giveUp")}
          onPress={() => round.answer(null, false)}
        />
      </>
    );
  }
  return (
    <>
      <Notice
        tone={given.correct ? "success" : "warning"}
        icon={given.correct ? "check-circle" : "cancel"}
        title={
          given.correct
            ? t("solve.right")
            : t(given.choice ? "solve.wrong" : "solve.gaveUp", {
                answer,
                choice: given.choice,
              })
        }
        message={outlook()}
      />
      <View className="flex-row gap-2">
        {!given.correct && (
          <Button
            variant="secondary"
            className="flex-1 px-2"
            label={t("askMentor")}
            onPress={() =>
              navigation.navigate("Conversation", {
                about: { type: "mistake", mistakeId },
              })
            }
          />
        )}
        <Button
          className="flex-1 px-2"
          label={t(
            round.position + 1 < round.total ? "solve.next" : "solve.finish",
          )}
          onPress={round.next}
        />
      </View>
    </>
  );
}
