import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { usePlanState } from "@/hooks/plan/use-plan-state";
import { useStore } from "@/hooks/sync/use-store";
import { useTranslation } from "@/hooks/ui/use-translation";
import { showError, showToast } from "@/lib/feedback/toast";
import { newId } from "@/lib/ids";
import { rebuildPlan } from "@/lib/plan/rebuild";

export function RebuildButton(): ReactElement {
  const { t } = useTranslation("study");
  const store = useStore();
  const state = usePlanState();
  const rebuild = (): void => {
    if (!state) return;
    rebuildPlan(store, state, {
      now: new Date(),
      key: newId(),
      afresh: true,
    }).then(() => showToast({ text: t("plan.rebuilt") }), showError);
  };
  return (
    <Button
      icon="autorenew"
      label={t("plan.rebuild")}
      disabled={!state}
      onPress={rebuild}
    />
  );
}
