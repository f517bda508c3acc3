import type { ReactElement, ReactNode } from "react";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/ui/use-format";

interface SectionProps {
  title: string;
  /** Leads the label with a dot, as on Home. */
  dot?: boolean;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({
  title,
  dot,
  trailing,
  children,
}: SectionProps): ReactElement {
  const format = useFormat();
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-2">
        {dot && <View className="h-2 w-2 rounded-full bg-primary" />}
        <Text
          role="heading"
          aria-level={2}
          aria-label={title}
          variant="caption"
          className="flex-1 font-bold tracking-[1px]"
        >
          {format.upper(title)}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}
