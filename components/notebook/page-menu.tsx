import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/button";
import { Row, RowGroup } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { useDeletePage } from "@/hooks/notebook/use-delete-page";
import { useRecord } from "@/hooks/sync/use-records";
import { useStore } from "@/hooks/sync/use-store";
import { useTranslation } from "@/hooks/ui/use-translation";
import { asTitle } from "@/lib/notebook/create-pages";
import { MAX_TITLE_LENGTH, type NotebookPage } from "@/shared/notebook/records";

interface PageMenuProps {
  pageId: string;
  /** Stands for a page that is not in the store yet. */
  unsaved?: NotebookPage;
  onClose: () => void;
  onDelete?: () => void;
}

/** Renames or deletes a page. A name that was typed is kept however the sheet is closed. */
export function PageMenu({
  pageId,
  unsaved,
  onClose,
  onDelete = onClose,
}: PageMenuProps): ReactElement | null {
  const { t } = useTranslation(["notebook", "common"]);
  const store = useStore();
  const deletePage = useDeletePage();
  const page = useRecord("notebookPage", pageId) ?? unsaved;
  const [typed, setTyped] = useState<string>();

  function save(): void {
    if (page && typed !== undefined)
      void store.put("notebookPage", pageId, {
        ...page,
        title: asTitle(typed),
      });
    onClose();
  }

  function remove(): void {
    onDelete();
    void deletePage(pageId);
  }

  if (!page) return null;
  return (
    <Sheet
      visible
      title={t("menu.title")}
      onClose={save}
      footer={<Button label={t("common:actions.save")} onPress={save} />}
    >
      <TextField
        label={t("menu.name")}
        placeholder={t("menu.example")}
        value={typed ?? page.title}
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <RowGroup>
        <Row
          icon="delete-outline"
          tone="error"
          title={t("menu.delete")}
          caption={t("menu.deleteHint")}
          trailing={null}
          onPress={remove}
        />
      </RowGroup>
    </Sheet>
  );
}
