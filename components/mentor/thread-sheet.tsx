import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/button";
import { Row, RowGroup } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { useThreadActions } from "@/hooks/mentor/use-threads";
import { useTranslation } from "@/hooks/ui/use-translation";
import { confirm } from "@/lib/feedback/confirm";
import { showError } from "@/lib/feedback/toast";
import { errorText } from "@/lib/i18n/error-text";
import { MAX_TITLE_LENGTH, type Thread } from "@/shared/mentor/messages";

interface ThreadSheetProps {
  thread: Pick<Thread, "id" | "title">;
  onClose: () => void;
  onDeleted?: () => void;
}

/** Renames or deletes a thread. */
export function ThreadSheet({
  thread,
  onClose,
  onDeleted,
}: ThreadSheetProps): ReactElement {
  const { t } = useTranslation("mentor");
  const { rename, remove } = useThreadActions(thread.id);
  const renaming = useMutation({ mutationFn: rename, onSuccess: onClose });
  const [typed, setTyped] = useState(thread.title);
  const title = typed.trim();
  const error = title ? renaming.error : "chat_name_missing";

  function save(): void {
    if (title) renaming.mutate(title);
  }

  async function askToDelete(): Promise<void> {
    onClose();
    const isSure = await confirm({
      title: t("threads.deleteTitle"),
      message: t("threads.deleteMessage"),
      confirmLabel: t("threads.delete"),
      destructive: true,
    });
    if (isSure) await remove().then(onDeleted, showError);
  }

  return (
    <Sheet visible title={t("threads.options")} onClose={onClose}>
      <TextField
        label={t("threads.name")}
        value={typed}
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
        error={error ? errorText(error) : undefined}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      <Button
        label={t("threads.rename")}
        busy={renaming.isPending}
        onPress={save}
      />
      <RowGroup>
        <Row
          icon="delete-outline"
          tone="error"
          title={t("threads.delete")}
          trailing={null}
          onPress={askToDelete}
        />
      </RowGroup>
    </Sheet>
  );
}
