import dayjs from "dayjs";
import type { ReactElement } from "react";
import { aboutLooks } from "@/components/mentor/about-looks";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Thread } from "@/shared/mentor/messages";

interface ThreadRowProps {
  thread: Thread;
  onOpen: () => void;
  onEdit: () => void;
}

export function ThreadRow({
  thread,
  onOpen,
  onEdit,
}: ThreadRowProps): ReactElement {
  const { t } = useTranslation("mentor");
  const format = useFormat();
  const { title, preview, about, updatedAt } = thread;
  const when = format.date(
    updatedAt,
    dayjs().isSame(updatedAt, "year") ? "withTime" : "long",
  );
  const repeatsTitle = preview.startsWith(title.replace(/…$/, ""));
  return (
    <Card className="mx-4 my-1 flex-row items-center gap-0 p-0 pr-1">
      <Touchable
        className="flex-1 flex-row items-center gap-3 py-3 pl-3.5"
        onPress={onOpen}
      >
        <IconTile {...aboutLooks[about?.type ?? "anything"]} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {preview && !repeatsTitle ? `${when} · ${preview}` : when}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="more-vert"
        color="muted"
        label={t("threads.optionsFor", { title })}
        onPress={onEdit}
      />
    </Card>
  );
}
