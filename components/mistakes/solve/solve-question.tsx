import { type ReactElement, useRef, useState } from "react";
import { ScrollView } from "react-native";
import { DoubleTapGuard } from "@/components/mistakes/double-tap-guard";
import { QuestionView } from "@/components/mistakes/question-view";
import { AnswerPanel } from "@/components/mistakes/solve/answer-panel";
import { Debrief } from "@/components/mistakes/solve/debrief";
import { SelfGrading } from "@/components/mistakes/solve/self-grading";
import { ScratchPad } from "@/components/notebook/scratch-pad";
import { Button } from "@/components/ui/button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Screen } from "@/components/ui/screen";
import { TopBar } from "@/components/ui/top-bar";
import { View } from "@/components/ui/view";
import type { Round } from "@/hooks/mistakes/use-round";
import { useBackButton } from "@/hooks/ui/use-back-button";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Mistake } from "@/shared/mistakes/mistake";

/** One question with room to write. Its notes and answer stay hidden until the student has answered. */
export function SolveQuestion({
  mistake,
  round,
}: {
  mistake: Mistake;
  round: Round;
}): ReactElement {
  const { t } = useTranslation("mistakes");
  // Saving the answer while grading oneself must not turn this into a question to pick from.
  const [isSelfGraded] = useState(mistake.answer === null);
  const [isChecking, setChecking] = useState(false);
  const given = round.answers.find(({ mistakeId }) => mistakeId === mistake.id);
  const isRevealed = given !== undefined || isChecking;
  const onBack = round.answers.length > 0 ? round.finish : undefined;
  useBackButton(onBack);
  const scroller = useRef<ScrollView>(null);
  const progress = t("solve.progress", {
    number: round.position + 1,
    total: round.total,
  });

  function footer(): ReactElement {
    if (!isSelfGraded)
      return <AnswerPanel mistake={mistake} round={round} given={given} />;
    if (isChecking) return <SelfGrading mistake={mistake} round={round} />;
    return (
      <Button label={t("solve.check")} onPress={() => setChecking(true)} />
    );
  }

  return (
    <Screen
      scroll={false}
      className="gap-3 px-4 pt-3"
      footer={
        <DoubleTapGuard
          key={isRevealed ? "revealed" : "hidden"}
          className="gap-2"
        >
          {footer()}
        </DoubleTapGuard>
      }
      header={
        <TopBar
          title={t("solve.title")}
          caption={progress}
          onBack={onBack}
          action={
            !given && (
              <Button
                compact
                variant="plain"
                label={t("solve.skip")}
                onPress={round.next}
              />
            )
          }
        />
      }
    >
      <ProgressBar
        label={progress}
        value={(round.position + (given ? 1 : 0)) / round.total}
      />
      <ScrollView ref={scroller} className="shrink grow-0">
        <QuestionView mistake={mistake} />
        {isRevealed && (
          <Debrief
            mistake={mistake}
            wasMissed={given?.correct === false}
            onPlaced={(y) => scroller.current?.scrollTo({ y, animated: false })}
          />
        )}
      </ScrollView>
      <View
        className="grow overflow-hidden rounded-2xl border border-border"
        style={{ minHeight: isRevealed ? 56 : 130 }}
      >
        <ScratchPad />
      </View>
    </Screen>
  );
}
