import type { ReactElement } from "react";
import { Card } from "@/components/ui/card";
import { classNames } from "@/components/ui/class-names";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import type { Tone } from "@/constants/theme";

const TONES: Tone[] = ["primary", "success", "warning"];

/** Two or three coloured numbers over their captions. */
export function Figures({
  items,
}: {
  items: { value: string; label: string; tone?: Tone }[];
}): ReactElement {
  return (
    <Card className="flex-row gap-0 px-0 py-3.5">
      {items.map(({ value, label, tone }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className={classNames(
            "flex-1 items-center border-border px-2",
            index > 0 && "border-l",
          )}
        >
          <Text
            variant={value.length > 7 ? "bar" : "figure"}
            color={tone ?? TONES[index]}
            className="text-center leading-[28px]"
          >
            {value}
          </Text>
          <Text variant="caption" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}
