import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import { useFileUri } from "@/hooks/sync/use-file-uri";
import { useRecords } from "@/hooks/sync/use-records";
import { useFormat } from "@/hooks/ui/use-format";
import { useHasLingered } from "@/hooks/ui/use-has-lingered";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Stored } from "@/shared/sync/kinds";

const LINGER_MS = 200;

function Thumbnail({ fileId }: { fileId: string | null }): ReactElement {
  const hasLingered = useHasLingered(fileId ?? "", LINGER_MS);
  const { uri } = useFileUri(hasLingered ? fileId : null);

  return (
    <View
      aria-hidden
      className="h-16 w-12 items-center justify-center overflow-hidden rounded-lg border border-border bg-paper"
    >
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={fileId}
          accessibilityLabel=""
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={fileId ? "description" : "draw"} color="brand" />
      )}
    </View>
  );
}

export function PageRow({
  page,
  onMenu,
}: {
  page: Stored<"notebookPage">;
  onMenu: (pageId: string) => void;
}): ReactElement {
  const { t } = useTranslation("notebook");
  const format = useFormat();
  const navigation = useNavigation();
  const count = useRecords("mistakeItem", page.id)?.length ?? 0;

  return (
    <View className="mb-2 flex-row items-center rounded-2xl border border-border bg-surface pr-1">
      <Touchable
        className="flex-1 flex-row items-center gap-3 p-2.5"
        onPress={() => navigation.navigate("Page", { pageId: page.id })}
      >
        <Thumbnail fileId={page.imageFileId} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong" numberOfLines={2}>
            {page.title}
          </Text>
          <Text variant="caption">
            {format.date(page.createdAt, "withTime")}
            {count > 0 && ` · ${t("list.wrongCount", { count })}`}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="more-vert"
        color="muted"
        label={t("list.options", { name: page.title })}
        onPress={() => onMenu(page.id)}
      />
    </View>
  );
}
