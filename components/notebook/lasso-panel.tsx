import type { ReactElement } from "react";
import { useStore } from "zustand";
import { FontPicker } from "@/components/notebook/font-picker";
import { Hint } from "@/components/notebook/hint";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { useTranslation } from "@/hooks/ui/use-translation";
import { showToast } from "@/lib/feedback/toast";
import type { PageSession } from "@/lib/notebook/page-session";

export function LassoPanel({
  session,
}: {
  session: PageSession;
}): ReactElement {
  const { t } = useTranslation("notebook");
  const count = useStore(session.state, ({ selection }) => selection.length);
  const isReading = useStore(session.converter.isBusy);

  async function convert(): Promise<void> {
    if ((await session.convertSelection()) === "unreadable")
      showToast({ text: t("lasso.unreadable") });
  }

  return (
    <Hint text={count > 0 ? t("lasso.selected", { count }) : t("lasso.hint")}>
      {count > 0 && (
        <IconButton
          icon="delete-outline"
          color="muted"
          label={t("lasso.erase")}
          onPress={() => session.eraseSelection()}
        />
      )}
      <FontPicker />
      <Button
        compact
        label={t("lasso.convert")}
        busy={isReading}
        disabled={count === 0}
        onPress={convert}
      />
    </Hint>
  );
}
