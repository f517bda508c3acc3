import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useTranslation } from "@/hooks/ui/use-translation";
import { confirmStore } from "@/lib/feedback/confirm";

export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const { open } = useStore(confirmStore);
  if (!open) return null;
  return (
    <Sheet
      visible
      title={open.title}
      onClose={() => open.answer(false)}
      footer={
        <>
          <Button
            variant={open.destructive ? "danger" : "primary"}
            label={open.confirmLabel}
            onPress={() => open.answer(true)}
          />
          <Button
            variant="plain"
            label={t("actions.cancel")}
            onPress={() => open.answer(false)}
          />
        </>
      }
    >
      <Text variant="answer" color="muted">
        {open.message}
      </Text>
    </Sheet>
  );
}
