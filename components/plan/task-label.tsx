import type { ReactElement } from "react";
import type { TaskLook } from "@/components/plan/task-look";
import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useTranslation } from "@/hooks/ui/use-translation";

interface TaskLabelProps {
  look: TaskLook;
  minutes: number;
  done: boolean;
}

export function TaskLabel({
  look,
  minutes,
  done,
}: TaskLabelProps): ReactElement {
  const { t } = useTranslation();
  const tone = done ? "muted" : look.tone;
  return (
    <>
      <View className="flex-1 gap-0.5">
        <Text
          variant="strong"
          color={done ? "muted" : "foreground"}
          className={done ? "line-through" : "no-underline"}
        >
          {look.title}
        </Text>
        <Text variant="caption">
          <Text variant="caption" color={tone} className="font-semibold">
            {look.source}
          </Text>
          {look.source ? ` · ${look.detail}` : look.detail}
        </Text>
      </View>
      <Badge label={t("units.minutes", { minutes })} tone={tone} />
    </>
  );
}
