import { createStore } from "zustand/vanilla";
import { haptic } from "@/lib/feedback/haptics";
import type { PageEditor } from "@/lib/notebook/page-editor";
import type { Box } from "@/shared/geometry/box";
import {
  type MarkWrite,
  removeQuestion,
  resizeQuestion,
  toggleWrong,
} from "@/shared/notebook/marking";
import {
  type PageQuestion,
  questionWithId,
  type SavedMark,
} from "@/shared/notebook/questions";
import type { QuestionMark } from "@/shared/notebook/records";

export interface ShownQuestion extends PageQuestion {
  /** Whether the mistake notebook has it. */
  isAdded: boolean;
}

/** What "Mark wrong" does to a page's questions. */
export class QuestionMarker {
  /** The question that was touched last. Its box has handles. */
  readonly activeId = createStore<string | null>(() => null);

  constructor(
    private readonly editor: PageEditor,
    private readonly content: () => {
      questions: readonly ShownQuestion[];
      marks: readonly SavedMark[];
    },
  ) {}

  activate(id: string | null): void {
    this.activeId.setState(id, true);
  }

  activeQuestion(): ShownQuestion | undefined {
    return questionWithId(this.content().questions, this.activeId.getState());
  }

  toggle(id: string): void {
    const { questions, marks } = this.content();
    const question = questionWithId(questions, id);
    if (question && !question.isAdded) this.save(toggleWrong(question, marks));
    this.activate(id);
  }

  add(place: Pick<QuestionMark, "pin" | "box">): void {
    const id = this.editor.newRecordId();
    this.save([{ id, fields: { ...place, state: "wrong" } }]);
    this.activate(id);
  }

  resize(question: PageQuestion, box: Box): void {
    this.save(resizeQuestion(question, this.content().marks, box));
  }

  remove(question: PageQuestion): void {
    this.save(removeQuestion(question, this.content().marks));
    this.activate(null);
  }

  /** For when the marked questions have gone to the mistake notebook. */
  settle(): void {
    this.editor.settleMarks();
    this.activate(null);
  }

  private save(writes: MarkWrite[]): void {
    haptic("tap");
    this.editor.change({
      records: writes.map((write) => ({ kind: "questionMark", ...write })),
    });
  }
}
