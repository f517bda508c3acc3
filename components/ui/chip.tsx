import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";
import { classNames } from "@/components/ui/class-names";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";

interface ChipProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: IconName;
  /** Given, the chip is one of a set of choices; left out, it is an action. */
  selected?: boolean;
}

const looks = {
  action: { box: "border-primary/20 bg-primary/10", color: "primary" },
  chosen: { box: "border-brand bg-brand", color: "white" },
  open: { box: "border-border bg-surface", color: "foreground" },
} as const;

export function Chip({
  label,
  icon,
  selected,
  className,
  ...rest
}: ChipProps): ReactElement {
  const { box, color } =
    selected === undefined
      ? looks.action
      : selected
        ? looks.chosen
        : looks.open;
  return (
    <Touchable
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      className={classNames(
        "min-h-11 min-w-11 max-w-full justify-center py-0.5",
        className,
      )}
      {...rest}
    >
      <View
        className={classNames(
          "flex-row items-center justify-center gap-1.5 rounded-[20px] border px-3.5 py-2",
          box,
        )}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips wrap onto more lines; with `scroll` they stay on one line that runs under the screen's gutters. */
export function ChipRow({
  scroll,
  children,
}: {
  scroll?: boolean;
  children: ReactNode;
}): ReactElement {
  if (!scroll)
    return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
