import { Children, type ReactElement, type ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import type { Tone } from "@/constants/theme";

export interface RowProps extends Pick<
  TouchableProps,
  "role" | "aria-checked" | "disabled"
> {
  title: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

const LAYOUT = "min-h-14 flex-row items-center gap-3 px-4 py-2.5";

export function Row({
  title,
  caption,
  icon,
  tone,
  trailing,
  onPress,
  ...rest
}: RowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="strong" color={tone === "error" ? tone : undefined}>
          {title}
        </Text>
        {!!caption && <Text variant="caption">{caption}</Text>}
      </View>
      {trailing === undefined
        ? onPress && <Icon name="chevron-right" color="muted" />
        : trailing}
    </>
  );
  if (!onPress) return <View className={LAYOUT}>{content}</View>;
  return (
    <Touchable className={LAYOUT} onPress={() => onPress()} {...rest}>
      {content}
    </Touchable>
  );
}

/** Related rows share one card, with dividers. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card className="gap-0 overflow-hidden p-0">
      {Children.map(Children.toArray(children), (child, index) => (
        <View className={index > 0 ? "border-t border-border" : ""}>
          {child}
        </View>
      ))}
    </Card>
  );
}
