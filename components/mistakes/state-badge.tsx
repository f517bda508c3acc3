import type { ReactElement } from "react";
import { Badge } from "@/components/ui/badge";
import type { Tone } from "@/constants/theme";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { MistakeState } from "@/shared/mistakes/state";

const tones: Record<MistakeState, Tone> = {
  due: "warning",
  learning: "primary",
  mastered: "success",
  reviewed: "muted",
};

export function StateBadge({ state }: { state: MistakeState }): ReactElement {
  const { t } = useTranslation("mistakes");
  return <Badge label={t(`states.${state}`)} tone={tones[state]} />;
}
