import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { IconButton } from "@/components/ui/icon-button";
import { useToday } from "@/hooks/study/use-today";
import { useFiles } from "@/hooks/sync/use-files";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import { showError } from "@/lib/feedback/toast";
import { printRetest } from "@/lib/mistakes/retest/print-retest";
import type { Mistake } from "@/shared/mistakes/mistake";

export function PrintButton({
  mistakes,
}: {
  mistakes: readonly Mistake[];
}): ReactElement {
  const { t } = useTranslation("mistakes");
  const files = useFiles();
  const date = useFormat().date(useToday());
  const { mutate, isPending } = useMutation({
    mutationFn: () => printRetest(files, mistakes, { t, date }),
    networkMode: "always",
    onError: showError,
  });
  return (
    <IconButton
      icon={isPending ? "hourglass-empty" : "print"}
      label={t("print.action")}
      aria-busy={isPending}
      disabled={isPending || mistakes.length === 0}
      onPress={() => mutate()}
    />
  );
}
