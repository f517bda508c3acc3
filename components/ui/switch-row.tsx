import type { ReactElement } from "react";
import { classNames } from "@/components/ui/class-names";
import { Row, type RowProps } from "@/components/ui/row";
import { View } from "@/components/ui/view";

interface SwitchRowProps extends Omit<RowProps, "trailing" | "onPress"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is an easy target. */
export function SwitchRow({
  value,
  onChange,
  ...row
}: SwitchRowProps): ReactElement {
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={classNames(
            "h-7 w-12 rounded-full p-0.5",
            value ? "items-end bg-brand" : "items-start bg-outline",
          )}
        >
          <View className="h-6 w-6 rounded-full bg-white" />
        </View>
      }
    />
  );
}
