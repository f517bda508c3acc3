import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { DraftLayer } from "@/components/notebook/draft-layer";
import { InkLayer } from "@/components/notebook/ink-layer";
import { NoteLayer } from "@/components/notebook/note-layer";
import { PageImage } from "@/components/notebook/page-image";
import { QuestionLayer } from "@/components/notebook/question-layer";
import { SelectionFrame } from "@/components/notebook/selection-frame";
import { TextLayer } from "@/components/notebook/text-layer";
import { TALLEST_PANEL } from "@/components/notebook/tool-panel";
import { ZoomablePage } from "@/components/notebook/zoomable-page";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { PageSession, ShownContent } from "@/lib/notebook/page-session";
import type { ToolName } from "@/shared/notebook/tools/tools";

export interface PageCanvasProps extends Pick<
  ShownContent,
  "page" | "textBoxes" | "questions" | "notes"
> {
  session: PageSession;
  tool: ToolName;
}

export function PageCanvas({
  session,
  tool,
  page,
  textBoxes,
  questions,
  notes,
}: PageCanvasProps): ReactElement {
  const { t } = useTranslation("notebook");
  return (
    <GestureHandlerRootView>
      <ZoomablePage
        tool={session}
        pageHeight={page.height}
        fit={page.imageFileId ? "whole" : "width"}
        label={t("page.canvas")}
        coveredHeight={TALLEST_PANEL}
        expectsFinger={tool === "mark" || tool === "text"}
        overlay={(camera, viewport) => (
          <NoteLayer
            notes={notes}
            questions={questions}
            editor={session.editor}
            camera={camera}
            viewport={viewport}
          />
        )}
      >
        {(scale, region) => (
          <>
            {page.imageFileId !== null && (
              <PageImage fileId={page.imageFileId} />
            )}
            <InkLayer
              session={session}

              region={region}
              scale={scale}
            />
            {textBoxes.length > 0 && (
              <TextLayer
                session={session}
                textBoxes={textBoxes}
                scale={scale}
              />
            )}
            <QuestionLayer
              marker={session.marker}
              questions={questions}
              scale={scale}
              isMarking={tool === "mark"}
              awaitsBoxes={page.awaitsReading}
            />
            <SelectionFrame session={session} scale={scale} />
            <DraftLayer drafts={session.draft} scale={scale} />
          </>
        )}
      </ZoomablePage>
    </GestureHandlerRootView>
  );
}
