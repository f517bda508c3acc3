import type { ReactElement } from "react";
import { OptionRow } from "@/components/mistakes/option-row";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useMistakeEdits } from "@/hooks/mistakes/use-mistake-edits";
import type { Round } from "@/hooks/mistakes/use-round";
import { useTranslation } from "@/hooks/ui/use-translation";
import { sourceLine } from "@/lib/mistakes/labels";
import type { Mistake } from "@/shared/mistakes/mistake";

/** For a question without a stored answer. Only its first review asks for one: it may have no options. */
export function SelfGrading({
  mistake,
  round,
}: {
  mistake: Mistake;
  round: Round;
}): ReactElement {
  const { t } = useTranslation("mistakes");
  const { edit } = useMistakeEdits();
  const source = sourceLine(mistake, t);

  function grade(correct: boolean): void {
    round.answer(null, correct);
    round.next();
  }

  return (
    <>
      {source !== "" && (
        <Text variant="label" numberOfLines={1}>
          {source}
        </Text>
      )}
      {mistake.attempts.length === 0 && (
        <View className="gap-2 pb-1">
          <Text variant="caption">{t("solve.askAnswer")}</Text>
          <OptionRow
            label={t("rightOption")}
            value={mistake.answer}
            onChange={(answer) => edit([mistake.id], { answer })}
          />
        </View>
      )}
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          className="flex-1 px-2"
          label={t("solve.gotWrong")}
          onPress={() => grade(false)}
        />
        <Button
          className="flex-1 px-2"
          label={t("solve.gotRight")}
          onPress={() => grade(true)}
        />
      </View>
    </>
  );
}
