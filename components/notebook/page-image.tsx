import { Image } from "expo-image";
import { memo, type ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { onPaper } from "@/constants/notebook";
import { useFileUri } from "@/hooks/sync/use-file-uri";
import { useTranslation } from "@/hooks/ui/use-translation";

export const PageImage = memo(function PageImage({
  fileId,
}: {
  fileId: string;
}): ReactElement {
  const { t } = useTranslation(["notebook", "common"]);
  const { uri, failed } = useFileUri(fileId);
  return (
    <View
      className="absolute inset-0 items-center justify-center p-6"
      style={{ pointerEvents: "none" }}
    >
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={t("page.photo")}
          contentFit="fill"
          allowDownscaling={false}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : failed ? (
        <Text color="ink" className="text-center">
          {t("page.photoMissing")}
        </Text>
      ) : (
        <ActivityIndicator
          aria-label={t("common:loading")}
          color={onPaper.brand}
        />
      )}
    </View>
  );
});
