import { useEffect, useLayoutEffect, useMemo, useState } from "react";
import { useStore as useSlice } from "zustand";
import { useStore } from "@/hooks/sync/use-store";
import type { PageContent } from "@/lib/notebook/page-content";
import { PageSession } from "@/lib/notebook/page-session";
import type { ShownQuestion } from "@/lib/notebook/question-marker";
import {
  idsOf,
  questionsOf,
  writtenQuestionsOf,
} from "@/shared/notebook/questions";
import { textBounds } from "@/shared/notebook/text-layout";
import type { ToolName } from "@/shared/notebook/tools/tools";

function useQuestions(
  content: PageContent,
  isMarking: boolean,
): ShownQuestion[] {
  const { page, reading, marks, items, textBoxes } = content;
  // Blocks are sought only while marking, so that writing never pays for them.
  const layers = isMarking && !page.imageFileId ? content.layers : null;

  return useMemo(() => {
    const writing = layers && [
      ...layers.flatMap(({ strokes }) => strokes),
      ...textBoxes.map((textBox) => ({
        id: textBox.id,
        bounds: textBounds(textBox),
      })),
    ];
    const questions = writing
      ? writtenQuestionsOf(page, writing, marks)
      : questionsOf(page, reading, marks);
    return questions.map((question) => ({
      ...question,
      isAdded: items.some(({ id }) => idsOf(question).includes(id)),
    }));
  }, [page, reading, marks, items, layers, textBoxes]);
}

/** A photo, or a way back to a question, opens in "Mark wrong" mode; blank paper opens with the pen. */
export function usePageSession(
  content: PageContent,
  questionId: string | undefined,
): { session: PageSession; tool: ToolName; questions: ShownQuestion[] } {
  const store = useStore();
  const [session] = useState(
    () =>
      new PageSession(
        store,
        { ...content, questions: [] },
        content.page.imageFileId || questionId ? "mark" : "pen",
      ),
  );
  const tool = useSlice(session.state, (state) => state.tool);
  const questions = useQuestions(content, tool === "mark");

  useLayoutEffect(() => session.show({ ...content, questions }));
  useEffect(
    () => session.marker.activate(questionId ?? null),
    [session, questionId],
  );
  useEffect(() => () => session.converter.stop(), [session]);
  return { session, tool, questions };
}
