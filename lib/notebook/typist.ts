import { createStore } from "zustand/vanilla";
import type { PageContent } from "@/lib/notebook/page-content";
import type { PageEditor, RecordWrite } from "@/lib/notebook/page-editor";
import { penSettings } from "@/lib/notebook/pen-settings";
import type { Point } from "@/shared/geometry/box";
import { boundsOf, type Stroke } from "@/shared/notebook/stroke";
import {
  keepTextOnPage,
  LINE_HEIGHT,
  type SavedTextBox,
  textInPlaceOf,
  TYPED_FONT_SIZE,
} from "@/shared/notebook/text-layout";

/** Makes, edits and moves a page's text boxes. */
export class Typist {
  /** The text box that is open for typing. A new one is saved only once it has text. */
  readonly editing = createStore<SavedTextBox | null>(() => null);

  constructor(
    private readonly editor: PageEditor,
    private readonly content: () => Pick<PageContent, "page" | "textBoxes">,
  ) {}

  begin({ x, y }: Point): void {
    this.edit({
      id: this.editor.newRecordId(),
      text: "",
      font: penSettings.getState().font,
      fontSize: TYPED_FONT_SIZE,
      x,
      y: y - (TYPED_FONT_SIZE * LINE_HEIGHT) / 2,
    });
  }

  edit(textBox: SavedTextBox): void {
    this.editing.setState(textBox, true);
  }

  /** A box left without text is deleted. */
  save(textBox: SavedTextBox): void {
    this.editing.setState(null, true);
    const saved = this.content().textBoxes.find(({ id }) => id === textBox.id);
    const isChanged = saved
      ? (["text", "font", "x", "y"] as const).some(
          (field) => saved[field] !== textBox[field],
        )
      : textBox.text.trim() !== "";
    if (isChanged) this.editor.change({ records: [this.writeOf(textBox)] });
  }

  /** One step, so that one undo brings the ink back. */
  replaceInk(strokes: readonly Stroke[], text: string): void {
    const textBox = textInPlaceOf(
      boundsOf(strokes),
      text,
      penSettings.getState().font,
      this.content().textBoxes,
    );
    this.editor.change({
      erase: strokes.map(({ id }) => id),
      records: [this.writeOf({ ...textBox, id: this.editor.newRecordId() })],
    });
  }

  private writeOf({ id, ...textBox }: SavedTextBox): RecordWrite {
    const text = textBox.text.trim();
    return {
      kind: "textBox",
      id,
      fields: text
        ? keepTextOnPage({ ...textBox, text }, this.content().page.height)
        : null,
    };
  }
}
