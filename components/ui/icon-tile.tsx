import type { ReactElement } from "react";
import { Icon, type IconName } from "@/components/ui/icon";
import { View } from "@/components/ui/view";
import { tintOf, type Tone } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-colors";

export function IconTile({
  icon,
  tone = "primary",
  size = 36,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const colors = useColors();
  return (
    <View
      className="items-center justify-center"
      style={{
        ...tintOf(colors[tone]),
        width: size,
        height: size,
        borderRadius: size / 3,
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
}
