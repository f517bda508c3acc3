import { memo, type ReactElement } from "react";
import { Hint } from "@/components/notebook/hint";
import { LassoPanel } from "@/components/notebook/lasso-panel";
import {
  MarkPanel,
  type MarkPanelProps,
} from "@/components/notebook/mark-panel";
import { PenPanel } from "@/components/notebook/pen-panel";
import { View } from "@/components/ui/view";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { PageSession } from "@/lib/notebook/page-session";
import type { ToolName } from "@/shared/notebook/tools/tools";

export const TALLEST_PANEL = 120;

type ToolPanelProps = Omit<MarkPanelProps, "marker"> & {
  session: PageSession;
  tool: ToolName;
};

/** The chosen tool's controls. It lies over the canvas, so the page stays put when the tool changes. */
export const ToolPanel = memo(function ToolPanel({
  session,
  tool,
  page,
  questions,
}: ToolPanelProps): ReactElement {
  const { t } = useTranslation("notebook");
  return (
    <View className="absolute inset-x-0 bottom-0 border-t-[0.5px] border-border bg-background">
      <View className="w-full max-w-content gap-1.5 self-center px-4 py-2">
        {tool === "pen" && <PenPanel converter={session.converter} />}
        {tool === "eraser" && <Hint text={t("eraser.hint")} />}
        {tool === "lasso" && <LassoPanel session={session} />}
        {tool === "text" && <Hint text={t("text.hint")} />}
        {tool === "mark" && (
          <MarkPanel
            marker={session.marker}
            page={page}
            questions={questions}
          />
        )}
      </View>
    </View>
  );
});
