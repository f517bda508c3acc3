import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { MistakeCard } from "@/components/mistakes/mistake-card";
import { Figures } from "@/components/ui/figures";
import { IconTile } from "@/components/ui/icon-tile";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useToday } from "@/hooks/study/use-today";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Mistake } from "@/shared/mistakes/mistake";
import { type RoundAnswer, roundMinutes } from "@/shared/mistakes/round";

export function RoundSummary({
  answers,
  mistakes,
}: {
  answers: readonly RoundAnswer[];
  mistakes: readonly Mistake[];
}): ReactElement {
  const { t } = useTranslation("mistakes");
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const verdicts = new Map(
    answers.map(({ mistakeId, correct }) => [mistakeId, correct]),
  );
  const right = mistakes.filter(({ id }) => verdicts.get(id) === true);
  const missed = mistakes.filter(({ id }) => verdicts.get(id) === false);
  const mastered = right.filter(({ due }) => due === null);
  return (
    <>
      <View className="items-center gap-2 pt-4">
        <IconTile icon="emoji-events" tone="warning" size={64} />
        <Text role="heading" aria-level={2} variant="figure">
          {t("round.title")}
        </Text>
        <Text color="muted" className="text-center">
          {t("round.logged", {
            questions: t("questions", { count: answers.length }),
            duration: format.duration(roundMinutes(answers)),
          })}
        </Text>
      </View>
      <Figures
        items={[
          {
            value: format.number(right.length),
            label: t("round.right"),
            tone: "success",
          },
          {
            value: format.number(missed.length),
            label: t("round.wrong"),
            tone: "warning",
          },
          {
            value: format.number(mastered.length),
            label: t("states.mastered"),
            tone: "primary",
          },
        ]}
      />
      {missed.length > 0 && (
        <Section title={t("round.missed")}>
          {missed.map((mistake) => (
            <MistakeCard
              key={mistake.id}
              mistake={mistake}
              today={today}
              onPress={(mistakeId) =>
                navigation.navigate("Mistake", { mistakeId })
              }
            />
          ))}
        </Section>
      )}
    </>
  );
}
