import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { classNames } from "@/components/ui/class-names";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-colors";

const variants = {
  primary: { box: "bg-brand", color: "white" },
  secondary: { box: "border-[1.5px] border-primary/30", color: "primary" },
  tinted: { box: "bg-primary/10", color: "primary" },
  plain: { box: "", color: "primary" },
  danger: { box: "bg-red", color: "white" },
} satisfies Record<string, { box: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  compact,
  busy,
  disabled,
  className,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { box, color } = variants[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      feedback={variant === "primary" ? "action" : "tap"}
      onPress={() => onPress()}
      className={classNames(
        "flex-row items-center justify-center gap-2 rounded-2xl py-2",
        compact ? "min-h-11 px-3.5" : "min-h-[52px] px-5",
        box,
        busy && "opacity-80",
        className,
      )}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} color={color} />
      )}
      <Text
        variant={compact ? "label" : "heading"}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
