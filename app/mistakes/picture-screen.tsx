import { type ReactElement, useState } from "react";
import type { MistakeParams } from "@/app/mistakes/screens";
import type { ScreenProps } from "@/app/navigation/screen-table";
import { CoverCanvas } from "@/components/mistakes/cover-canvas";
import { MissingMistake } from "@/components/mistakes/missing-mistake";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { TopBar } from "@/components/ui/top-bar";
import { useMistakeEdits } from "@/hooks/mistakes/use-mistake-edits";
import { useMistake } from "@/hooks/mistakes/use-mistakes";
import { useTranslation } from "@/hooks/ui/use-translation";
import { questionName } from "@/lib/mistakes/labels";

const tools = ["zoom", "cover"] as const;

export function PictureScreen({
  route: { params },
}: ScreenProps<MistakeParams, "MistakePicture">): ReactElement {
  const { t } = useTranslation("mistakes");
  const { edit } = useMistakeEdits();
  const mistake = useMistake(params.mistakeId);
  const [tool, setTool] = useState<(typeof tools)[number]>(
    params.tool === "cover" ? "cover" : "zoom",
  );
  if (!mistake?.pictures.length)
    return <MissingMistake isLoading={mistake === undefined} />;

  const liftAll = mistake.covers.length > 0 && (
    <Button
      compact
      variant="plain"
      label={t("picture.uncover")}
      onPress={() => edit([mistake.id], { covers: [] })}
    />
  );
  return (
    <Screen
      scroll={false}
      header={<TopBar title={questionName(mistake, t)} action={liftAll} />}
      footer={
        <>
          <Text variant="caption" className="min-h-9 text-center">
            {t(`picture.hints.${tool}`)}
          </Text>
          <Segmented
            label={t("picture.label")}
            options={tools.map((value) => ({
              value,
              label: t(`picture.${value}`),
            }))}
            value={tool}
            onChange={setTool}
          />
        </>
      }
    >
      <CoverCanvas mistake={mistake} isCovering={tool === "cover"} />
    </Screen>
  );
}
