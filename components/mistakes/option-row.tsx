import type { ReactElement } from "react";
import { classNames } from "@/components/ui/class-names";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import { useExam } from "@/hooks/mistakes/use-exam";
import { type Option, optionSchema } from "@/shared/mistakes/records";
import { examOf } from "@/shared/syllabus/syllabus";

interface OptionRowProps {
  label: string;
  value: Option | null;
  /** A stored answer, which may be from an earlier exam with more options. */
  including?: Option | null;
  /** Tapping the chosen option again gives null. */
  onChange: (option: Option | null) => void;
}

/** A–E, or A–D in an exam with four options. */
export function OptionRow({
  label,
  value,
  including = value,
  onChange,
}: OptionRowProps): ReactElement {
  const { optionCount } = examOf(useExam().examType);
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-1">
      {optionSchema.options
        .slice(0, including === "E" ? undefined : optionCount)
        .map((option) => {
          const isChosen = option === value;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(isChosen ? null : option)}
              className={classNames(
                "min-h-11 min-w-11 flex-1 items-center justify-center rounded-full border-[1.5px]",
                isChosen ? "border-brand bg-brand" : "border-outline",
              )}
            >
              <Text variant="heading" color={isChosen ? "white" : "foreground"}>
                {option}
              </Text>
            </Touchable>
          );
        })}
    </View>
  );
}
