import type { ReactElement } from "react";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { tintOf, type Tone } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-colors";

export function Badge({
  label,
  tone = "primary",
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactElement {
  const colors = useColors();
  return (
    <View
      className="flex-row items-center gap-1 rounded-lg px-2 py-1"
      style={tintOf(colors[tone])}
    >
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="tiny" color={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
