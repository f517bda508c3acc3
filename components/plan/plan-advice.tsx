import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useDeferredValue, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { PaceNotice } from "@/components/plan/pace-notice";
import { subjectLook } from "@/components/study/subject-look";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Row, RowGroup } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { usePlanState } from "@/hooks/plan/use-plan-state";
import { useFinishTopics } from "@/hooks/study/use-finish-topics";
import { studentOf, topicsReadyToTick } from "@/shared/plan/student";
import { findTopic } from "@/shared/syllabus/syllabus";

const MOST_OFFERS_SHOWN = 3;

// Both read the whole history, so they are deferred: a tick is drawn first.

export function PaceAdvice(): ReactNode {
  const { t } = useTranslation("study");
  const navigation = useNavigation();
  const state = useDeferredValue(usePlanState());
  if (!state) return null;
  return (
    <PaceNotice
      input={state}
      action={() => ({
        label: t("pace.action"),
        onPress: () => navigation.navigate("ExamSettings", { part: "time" }),
      })}
    />
  );
}

/** Offers to tick the topics whose tasks are all done. */
export function FinishOffers(): ReactNode {
  const { t } = useTranslation("study");
  const state = useDeferredValue(usePlanState());
  const finish = useFinishTopics();
  const topicIds = useMemo(
    () => (state ? topicsReadyToTick(studentOf(state), state.today) : []),
    [state],
  );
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
}
