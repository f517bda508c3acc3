import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { PaceNotice } from "@/components/plan/pace-notice";
import { subjectLook } from "@/components/study/subject-look";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Row, RowGroup } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { useFinishTopics } from "@/hooks/study/use-finish-topics";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { PlanState } from "@/lib/plan/rebuild";
import { studentOf, topicsReadyToTick } from "@/shared/plan/student";
import { findTopic } from "@/shared/syllabus/syllabus";

const MOST_OFFERS_SHOWN = 3;

export const PaceAdvice = memo(function PaceAdvice({
  state,
}: {
  state: PlanState;
}): ReactNode {
  const { t } = useTranslation("study");
  const navigation = useNavigation();
  return (
    <PaceNotice
      input={state}
      action={() => ({
        label: t("pace.action"),
        onPress: () => navigation.navigate("ExamSettings", { part: "time" }),
      })}
    />
  );
});

/** Offers to tick the topics whose tasks are all done. */
export const FinishOffers = memo(function FinishOffers({
  state,
}: {
  state: PlanState;
}): ReactNode {
  const { t } = useTranslation("study");
  const finish = useFinishTopics();
  const topicIds = topicsReadyToTick(studentOf(state), state.today);
  if (topicIds.length === 0) return null;
  return (
    <Section dot title={t("offer.title")}>
      <RowGroup>
        {topicIds.slice(0, MOST_OFFERS_SHOWN).map((id) => {
          const { name, subjectId } = findTopic(id)!;
          return (
            <Row
              key={id}
              {...subjectLook(subjectId)}
              title={name}
              caption={t("offer.hint")}
              trailing={
                <Chip
                  icon="check"
                  label={t("offer.tick")}
                  aria-label={`${t("offer.tick")}: ${name}`}
                  onPress={() => finish([id])}
                />
              }
            />
          );
        })}
        {topicIds.length > 1 && (
          <Button
            compact
            variant="plain"
            icon="done-all"
            label={t("offer.tickAll", { total: topicIds.length })}
            onPress={() => finish(topicIds)}
          />
        )}
      </RowGroup>
    </Section>
  );
});
