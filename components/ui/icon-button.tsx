import type { ReactElement } from "react";
import { classNames } from "@/components/ui/class-names";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import type { ColorName } from "@/constants/theme";

const variants = {
  plain: { box: "", color: "foreground" },
  tinted: { box: "bg-primary/10", color: "primary" },
  filled: { box: "bg-brand", color: "white" },
} satisfies Record<string, { box: string; color: ColorName }>;

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  variant?: keyof typeof variants;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = "plain",
  color,
  className,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={classNames(
        "h-11 w-11 items-center justify-center rounded-full",
        variants[variant].box,
        className,
      )}
      {...rest}
    >
      <Icon name={icon} color={color ?? variants[variant].color} />
    </Touchable>
  );
}
