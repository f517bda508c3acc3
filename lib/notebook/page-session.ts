import { createStore } from "zustand/vanilla";
import { showError } from "@/lib/feedback/toast";
import { newId } from "@/lib/ids";
import { type Conversion, InkConverter } from "@/lib/notebook/ink-converter";
import type { PageContent } from "@/lib/notebook/page-content";
import { PageEditor } from "@/lib/notebook/page-editor";
import { penSettings } from "@/lib/notebook/pen-settings";
import {
  QuestionMarker,
  type ShownQuestion,
} from "@/lib/notebook/question-marker";
import { recognize } from "@/lib/notebook/recognize";
import { Typist } from "@/lib/notebook/typist";
import type { RecordStore } from "@/lib/store/record-store";
import type { Point } from "@/shared/geometry/box";
import {
  type Line,
  packStroke,
  type Stroke,
  unpackStroke,
} from "@/shared/notebook/stroke";
import type { Draft, Drag, Outcome } from "@/shared/notebook/tools/tool";
import { type ToolName, tools } from "@/shared/notebook/tools/tools";

export type ShownContent = PageContent & {
  questions: readonly ShownQuestion[];
};

const NOTHING: readonly Stroke[] = [];

/** One visit to a page: it runs the chosen tool, and carries out what the tool asks for. */
export class PageSession {
  readonly state;
  /** Apart from the state, since it changes with every move of the pen. */
  readonly draft = createStore<Draft | null>(() => null);
  readonly editor: PageEditor;
  readonly marker: QuestionMarker;
  readonly typist: Typist;
  readonly converter: InkConverter;
  private pressed: Drag | null = null;

  constructor(
    store: RecordStore,
    private content: ShownContent,
    tool: ToolName,
  ) {
    this.state = createStore(() => ({ tool, selection: NOTHING }));
    this.editor = new PageEditor(store, () => this.content, newId);
    this.marker = new QuestionMarker(this.editor, () => this.content);
    this.typist = new Typist(this.editor, () => this.content);
    this.converter = new InkConverter({
      recognize,
      replace: (strokes, text) => this.typist.replaceInk(strokes, text),
      stillOnPage: (strokes) => {
        const visible = new Set(this.strokes().map(({ id }) => id));
        return strokes.filter(({ id }) => visible.has(id));
      },
      onFailure: showError,
    });
  }

  show(content: ShownContent): void {
    const { selection } = this.state.getState();
    if (selection.length > 0 && content.layers !== this.content.layers)
      this.state.setState({ selection: NOTHING });
    this.content = content;
  }

  chooseTool(tool: ToolName): void {
    this.state.setState({ tool, selection: NOTHING });
    this.marker.activate(null);
  }

  press(at: Point, pixel: number): void {
    const { tool } = this.state.getState();
    const { page, textBoxes, questions } = this.content;
    this.converter.penDown();
    this.pressed = tools[tool](
      {
        height: page.height,
        pixel,
        color: penSettings.getState().color,
        strokes: tool === "pen" ? NOTHING : this.strokes(),
        textBoxes,
        questions,
        activeQuestion: this.marker.activeQuestion(),
      },
      at,
    );
    this.showDraft();
  }

  drag(to: Point): void {
    this.pressed?.move(to);
    this.showDraft();
  }

  release(): void {
    const outcome = this.pressed?.finish();
    if (outcome) this.carryOut(outcome);
    this.cancel();
  }

  cancel(): void {
    this.pressed = null;
    this.showDraft();
    this.converter.penUp();
  }

  convertSelection(): Promise<Conversion> {
    return this.converter.convert(this.state.getState().selection);
  }

  eraseSelection(): void {
    this.editor.change({
      erase: this.state.getState().selection.map(({ id }) => id),
    });
  }

  private showDraft(): void {
    this.draft.setState(this.pressed?.draft() ?? null, true);
  }

  private strokes(): Stroke[] {
    return this.content.layers.flatMap(({ strokes }) => strokes);
  }

  private draw(line: Line): void {
    const id = this.editor.draw(line);
    if (penSettings.getState().convertsOnLift)
      this.converter.wrote(unpackStroke(id, packStroke(line)));
  }

  private carryOut(outcome: Outcome): void {
    switch (outcome.type) {
      case "line":
        return this.draw(outcome.line);
      case "erase":
        return this.editor.change({ erase: [...outcome.strokeIds] });
      case "select":
        return this.state.setState({ selection: outcome.strokes });
      case "toggle":
        return this.marker.toggle(outcome.question.id);
      case "pin":
        // Bare paper holds no question, and no box will come for it.
        return this.content.page.imageFileId
          ? this.marker.add({ pin: outcome.at, box: null })
          : this.marker.activate(null);
      case "box":
        return outcome.question
          ? this.marker.resize(outcome.question, outcome.box)
          : this.marker.add({ pin: null, box: outcome.box });
      case "newText":
        return this.typist.begin(outcome.at);
      case "editText":
        return this.typist.edit(outcome.textBox);
      case "moveText":
        return this.typist.save(outcome.textBox);
    }
  }
}
