import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useColors } from "@/hooks/ui/use-colors";

interface HintProps {
  text: string;
  isBusy?: boolean;
  /** Controls to the right of the text. */
  children?: ReactNode;
}

/** One line of the tool panel, saying what to do next. */
export function Hint({ text, isBusy, children }: HintProps): ReactElement {
  const colors = useColors();
  return (
    <View className="min-h-11 flex-row items-center gap-2">
      {isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
      <View aria-live="polite" className="flex-1">
        <Text variant="label" color="muted" maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}
