import { type ReactElement, useEffect, useState } from "react";
import { CropPicture } from "@/components/mistakes/crop-picture";
import { DraftLayer } from "@/components/notebook/draft-layer";
import { ZoomablePage } from "@/components/notebook/zoomable-page";
import { useMistakeEdits } from "@/hooks/mistakes/use-mistake-edits";
import { useTranslation } from "@/hooks/ui/use-translation";
import { showToast } from "@/lib/feedback/toast";
import { CoverTool } from "@/lib/mistakes/cover-tool";
import { coversAt, coversFor, stackPictures } from "@/shared/mistakes/covers";
import type { Mistake } from "@/shared/mistakes/mistake";
import { MAX_COVERS } from "@/shared/mistakes/records";

/** A question's pictures, to zoom into and to cover. */
export function CoverCanvas({
  mistake,
  isCovering,
}: {
  mistake: Mistake;
  isCovering: boolean;
}): ReactElement {
  const { t } = useTranslation("mistakes");
  const { edit } = useMistakeEdits();
  const [tool] = useState(() => new CoverTool());
  const { id, pictures, covers } = mistake;
  const stack = stackPictures(pictures);

  useEffect(() => {
    tool.actWith({
      cover(box) {
        const all = [...covers, ...coversFor(stack, box)];
        if (all.length <= MAX_COVERS) edit([id], { covers: all });
        else
          showToast({
            text: t("picture.tooManyCovers", { count: MAX_COVERS }),
          });
      },
      lift(at) {
        const lifted = coversAt(stack, covers, at);
        if (lifted.length > 0)
          edit([id], {
            covers: covers.filter((cover) => !lifted.includes(cover)),
          });
      },
    });
  });

  return (
    <ZoomablePage
      tool={tool}
      pageHeight={stack.height}
      fit="whole"
      pans={!isCovering}
      label={t("picture.label")}
    >
      {(scale) => (
        <>
          {pictures.map((picture, index) => (
            <CropPicture
              key={index}
              picture={picture}
              covers={covers}
              outlineCovers={isCovering}
            />
          ))}
          <DraftLayer drafts={tool.draft} scale={scale} />
        </>
      )}
    </ZoomablePage>
  );
}
