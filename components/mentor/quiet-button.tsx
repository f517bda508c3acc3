import type { ReactElement } from "react";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import type { ColorName } from "@/constants/theme";

interface QuietButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  label: string;
  color?: ColorName;
}

/** An action under a message, which must not compete with what it says. */
export function QuietButton({
  icon,
  label,
  color = "muted",
  ...rest
}: QuietButtonProps): ReactElement {
  return (
    <Touchable
      className="min-h-11 flex-row items-center gap-1 px-1.5"
      {...rest}
    >
      <Icon name={icon} size={17} color={color} />
      <Text variant="caption" color={color} className="font-semibold">
        {label}
      </Text>
    </Touchable>
  );
}
