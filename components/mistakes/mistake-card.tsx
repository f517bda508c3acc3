import { memo, type ReactElement } from "react";
import { CropPicture } from "@/components/mistakes/crop-picture";
import { StateBadge } from "@/components/mistakes/state-badge";
import { CheckMark } from "@/components/ui/check-mark";
import { classNames } from "@/components/ui/class-names";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/ui/use-format";
import { useHasLingered } from "@/hooks/ui/use-has-lingered";
import { useTranslation } from "@/hooks/ui/use-translation";
import { plainText } from "@/lib/formulas/plain-text";
import { sourceLine, topicName } from "@/lib/mistakes/labels";
import type { Mistake } from "@/shared/mistakes/mistake";
import { stateOf } from "@/shared/mistakes/state";
import type { Day } from "@/shared/time/day";

/** A card and its picture together would be too much work for one frame. */
const LINGER_MS = 35;

interface MistakeCardProps {
  mistake: Mistake;
  today: Day;
  /** Given while the student is selecting. */
  selected?: boolean;
  onPress: (id: string) => void;
  onLongPress?: (id: string) => void;
}

/** The first lines of a question, at a size that can be read, over its topic and source. */
export const MistakeCard = memo(function MistakeCard({
  mistake,
  today,
  selected,
  onPress,
  onLongPress,
}: MistakeCardProps): ReactElement {
  const { t } = useTranslation("mistakes");
  const format = useFormat();
  const { id, pictures, covers, pin } = mistake;
  const picture = pictures.at(-1);
  const hasLingered = useHasLingered(id, LINGER_MS);
  return (
    <Touchable
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      onPress={() => onPress(id)}
      onLongPress={onLongPress && (() => onLongPress(id))}
      className={classNames(
        "overflow-hidden rounded-2xl border bg-surface",
        selected ? "border-primary" : "border-border",
      )}
    >
      <View
        testID="crop"
        className={classNames(
          "h-32 overflow-hidden bg-paper p-2",
          pin && "justify-center",
        )}
      >
        {picture ? (
          hasLingered && (
            <CropPicture picture={picture} covers={covers} pin={pin} />
          )
        ) : (
          <Text color="ink" numberOfLines={5} className="px-1">
            {plainText(mistake.questionText) || mistake.note}
          </Text>
        )}
      </View>
      <View className="flex-row items-center gap-3 border-t border-border px-3 py-2.5">
        {selected !== undefined && <CheckMark checked={selected} />}
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {topicName(mistake) ?? t("noTopic")}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {sourceLine(mistake, t) || format.date(mistake.createdAt)}
          </Text>
        </View>
        <StateBadge state={stateOf(mistake, today)} />
      </View>
    </Touchable>
  );
});
