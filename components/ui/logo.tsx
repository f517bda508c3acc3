import type { ReactElement } from "react";
import { Image } from "react-native";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";

export function Logo({ size = 56 }: { size?: number }): ReactElement {
  return (
    <Image
      aria-hidden
      source={require("@/assets/images/mark.png")}
      style={{ width: size, height: size }}
    />
  );
}

export function Wordmark(): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Logo size={48} />
      <Text role="heading" variant="hero">
        Soru
        <Text variant="hero" color="primary">
          daş
        </Text>
      </Text>
    </View>
  );
}
