import { type ReactNode, useMemo } from "react";
import type { ButtonProps } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import { paceOf } from "@/shared/plan/pace";
import { type PlanInput, studentOf } from "@/shared/plan/student";

interface PaceNoticeProps {
  input: PlanInput;
  /** Offered where more daily time would help. */
  action?: (neededDailyMinutes: number) => ButtonProps;
}

/** Draws nothing while the remaining topics fit. */
export function PaceNotice({ input, action }: PaceNoticeProps): ReactNode {
  const { t } = useTranslation("study");
  const format = useFormat();
  const pace = useMemo(() => paceOf(studentOf(input), input.today), [input]);
  if (pace.fits || input.today >= input.profile.examDate) return null;
  const needed = pace.neededDailyMinutes;
  return (
    <Notice
      tone="warning"
      icon="speed"
      title={t("pace.title")}
      message={
        needed
          ? t("pace.needs", { duration: format.duration(needed) })
          : t("pace.impossible")
      }
      action={needed ? action?.(needed) : undefined}
    />
  );
}
