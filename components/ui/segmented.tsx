import type { ReactElement } from "react";
import { classNames } from "@/components/ui/class-names";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";

interface SegmentedProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-[14px] border border-border bg-surface p-0.5"
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={classNames(
              "min-h-11 flex-1 items-center justify-center rounded-xl px-2",
              chosen ? "bg-brand" : "bg-surface",
            )}
          >
            <Text
              variant="label"
              color={chosen ? "white" : "muted"}
              className="text-center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
