import type { ReactElement } from "react";
import { AddedRow } from "@/components/mistakes/added-row";
import { DoubleTapGuard } from "@/components/mistakes/double-tap-guard";
import { TopicChips } from "@/components/mistakes/topic-chips";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import type { Adding } from "@/hooks/mistakes/use-add-mistakes";
import { useMistakeEdits } from "@/hooks/mistakes/use-mistake-edits";
import { useRecords } from "@/hooks/sync/use-records";
import { useTranslation } from "@/hooks/ui/use-translation";
import { groupOf } from "@/lib/mistakes/groups";
import { resolveItem } from "@/shared/mistakes/mistake";

/** More large crops than this would push their options off a small screen. */
const MOST_ROOMY = 2;

interface AddedSheetProps {
  adding: Adding;
  onNextPage?: () => void;
}

/** Confirms what was added. Everything on it is optional. */
export function AddedSheet(props: AddedSheetProps): ReactElement | null {
  const [first] = props.adding.addedIds;
  return first ? <Confirmation {...props} pageId={groupOf(first)} /> : null;
}

function Confirmation({
  adding: { addedIds, close },
  onNextPage,
  pageId,
}: AddedSheetProps & { pageId: string }): ReactElement {
  const { t } = useTranslation(["mistakes", "common"]);
  const { withdraw } = useMistakeEdits();
  const items = useRecords("mistakeItem", pageId);
  const crops = useRecords("mistakeCrop", pageId);
  const added = addedIds.flatMap((id) => {
    const item = items?.find((other) => other.id === id);
    return item
      ? resolveItem(
          item,
          crops?.find((other) => other.id === id),
        )
      : [];
  });

  const footer = (
    <DoubleTapGuard className="flex-row gap-2">
      <Button
        variant="secondary"
        label={t("common:actions.undo")}
        onPress={() => {
          close();
          withdraw(addedIds);
        }}
      />
      <Button
        className="flex-1"
        label={t(onNextPage ? "added.nextPage" : "common:actions.done")}
        onPress={() => {
          close();
          onNextPage?.();
        }}
      />
    </DoubleTapGuard>
  );
  return (
    <Sheet
      visible
      title={t("added.title", { count: addedIds.length })}
      footer={footer}
      onClose={close}
    >
      <TopicChips items={added} />
      <View className="-mt-2 gap-3">
        <Text variant="caption">{t("added.hint")}</Text>
        {added.map((item) => (
          <AddedRow
            key={item.id}
            item={item}
            layout={addedIds.length > MOST_ROOMY ? "compact" : "roomy"}
          />
        ))}
      </View>
    </Sheet>
  );
}
