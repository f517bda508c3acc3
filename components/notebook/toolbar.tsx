import { memo, type ReactElement } from "react";
import { useStore } from "zustand";
import { Chip } from "@/components/ui/chip";
import { classNames } from "@/components/ui/class-names";
import { Path, Svg } from "@/components/ui/svg";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import { useColors } from "@/hooks/ui/use-colors";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { PageSession } from "@/lib/notebook/page-session";

/** Drawn on a 24-point grid, since the icon font has no eraser and no lasso. */
const writingTools = [
  {
    name: "pen",
    outline: "M4 20l1-4.5L16 4.5a2.5 2.5 0 0 1 3.5 3.5l-11 11zM14 6.5l3.5 3.5",
  },
  {
    name: "eraser",
    outline:
      "M8 20l-4-4a1.5 1.5 0 0 1 0-2l9.5-9.5a1.5 1.5 0 0 1 2 0l5 5a1.5 1.5 0 0 1 0 2L12 20M8 20h12M8.5 9.5l7 7",
  },
  {
    name: "lasso",
    outline:
      "M6 14.5C1 11 3.5 4 12 4s11 5.5 7.5 9c-2.5 2.5-7 3-10 2.5M8 14a2 2 0 1 0 0 4a2 2 0 1 0 0-4M8 18c0 1.5-1 2.5-2.5 3",
  },
  { name: "text", outline: "M5 7.5V5h14v2.5M12 5v14M9 19h6" },
] as const;

export const Toolbar = memo(function Toolbar({
  session,
}: {
  session: PageSession;
}): ReactElement {
  const { t } = useTranslation("notebook");
  const colors = useColors();
  const tool = useStore(session.state, (state) => state.tool);
  return (
    <View
      role="radiogroup"
      aria-label={t("tools.label")}
      className="w-full max-w-content flex-row items-center gap-0.5 self-center px-2 py-1"
    >
      {writingTools.map(({ name, outline }) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={tool === name}
          aria-label={t(`tools.${name}`)}
          className="h-11 w-11 p-0.5"
          onPress={() => session.chooseTool(name)}
        >
          <View
            aria-hidden
            className={classNames(
              "flex-1 items-center justify-center rounded-xl",
              tool === name && "bg-brand",
            )}
          >
            <Svg width={22} height={22} viewBox="0 0 24 24">
              <Path
                d={outline}
                fill="none"
                stroke={tool === name ? colors.white : colors.foreground}
                strokeWidth={2}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          </View>
        </Touchable>
      ))}
      <Chip
        icon="highlight-off"
        label={t("tools.mark")}
        selected={tool === "mark"}
        className="ml-auto shrink"
        onPress={() => session.chooseTool("mark")}
      />
    </View>
  );
});
