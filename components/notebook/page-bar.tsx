import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { PageMenu } from "@/components/notebook/page-menu";
import { IconButton } from "@/components/ui/icon-button";
import { TopBar } from "@/components/ui/top-bar";
import { View } from "@/components/ui/view";
import { usePageName } from "@/hooks/notebook/use-pages";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { PageEditor } from "@/lib/notebook/page-editor";
import type { Stored } from "@/shared/sync/kinds";

export const PageBar = memo(function PageBar({
  page,
  editor,
}: {
  page: Stored<"notebookPage">;
  editor: PageEditor;
}): ReactElement {
  const { t } = useTranslation(["notebook", "common"]);
  const format = useFormat();
  const navigation = useNavigation();
  const nameOf = usePageName();
  const canUndo = useStore(editor.history, ({ undo }) => undo.length > 0);
  const canRedo = useStore(editor.history, ({ redo }) => redo.length > 0);
  const [isMenuOpen, setMenuOpen] = useState(false);

  function leave(): void {
    setMenuOpen(false);
    navigation.goBack();
  }

  const actions = (
    <View className="flex-row">
      <IconButton
        icon="undo"
        label={t("common:actions.undo")}
        disabled={!canUndo}
        onPress={() => editor.undo()}
      />
      <IconButton
        icon="redo"
        label={t("page.redo")}
        disabled={!canRedo}
        onPress={() => editor.redo()}
      />
      <IconButton
        icon="more-vert"
        label={t("menu.title")}
        onPress={() => setMenuOpen(true)}
      />
    </View>
  );
  return (
    <>
      <TopBar
        title={nameOf(page)}
        caption={format.date(page.createdAt, "withTime")}
        action={actions}
      />
      {isMenuOpen && (
        <PageMenu
          pageId={page.id}
          unsaved={page}
          onClose={() => setMenuOpen(false)}
          onDelete={leave}
        />
      )}
    </>
  );
});
