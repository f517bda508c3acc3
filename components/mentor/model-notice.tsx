import type { ReactElement } from "react";
import { Notice } from "@/components/ui/notice";
import { View } from "@/components/ui/view";
import { useMentorState } from "@/hooks/mentor/use-mentor-state";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";

/** Draws nothing while the model is ready. */
export function ModelNotice({
  className,
}: {
  className?: string;
}): ReactElement | null {
  const { t } = useTranslation("mentor");
  const format = useFormat();
  const { status = "ready", progress } = useMentorState() ?? {};
  if (status === "ready") return null;
  const isComing = status !== "unavailable";
  return (
    <View className={className}>
      <Notice
        tone={isComing ? "primary" : "warning"}
        icon={isComing ? "hourglass-top" : "cloud-off"}
        title={t(`model.${status}`, { percent: format.percent(progress ?? 0) })}
        message={t(isComing ? "model.coming" : "model.later")}
      />
    </View>
  );
}
