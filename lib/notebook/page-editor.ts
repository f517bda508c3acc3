import { createStore } from "zustand/vanilla";
import type { PageContent } from "@/lib/notebook/page-content";
import type { RecordStore, Write } from "@/lib/store/record-store";
import { InkWriter } from "@/shared/notebook/ink";
import { idOnPage } from "@/shared/notebook/records";
import type { Line } from "@/shared/notebook/stroke";

const UNDO_DEPTH = 200;

export type RecordWrite = Extract<
  Write,
  { kind: "questionMark" | "textBox" | "mentorNote" }
>;

/** One step of undo. */
export interface Change {
  erase?: readonly string[];
  restore?: readonly string[];
  records?: readonly RecordWrite[];
}

interface History {
  undo: Change[];
  redo: Change[];
}

type EditedContent = Pick<
  PageContent,
  "page" | "isUnsaved" | "batches" | "marks" | "textBoxes" | "notes"
>;

/** Saves each change to a page at once, and remembers how to take it back. */
export class PageEditor {
  readonly history = createStore<History>(() => ({ undo: [], redo: [] }));
  private readonly ink = new InkWriter(() => ({
    id: this.newRecordId(),
    now: Date.now(),
  }));

  constructor(
    private readonly store: RecordStore,
    private readonly content: () => EditedContent,
    private readonly newId: () => string,
  ) {}

  newRecordId(): string {
    return idOnPage(this.content().page.id, this.newId());
  }

  /** Gives the new stroke's id. */
  draw(line: Line): string {
    const id = this.ink.add(line);
    this.save([]);
    this.remember({ erase: [id] });
    return id;
  }

  change(change: Change): void {
    this.remember(this.apply(change));
  }

  undo(): void {
    const { undo, redo } = this.history.getState();
    const last = undo.at(-1);
    if (last)
      this.history.setState({
        undo: undo.slice(0, -1),
        redo: [...redo, this.apply(last)],
      });
  }

  redo(): void {
    const { undo, redo } = this.history.getState();
    const last = redo.at(-1);
    if (last)
      this.history.setState({
        undo: [...undo, this.apply(last)],
        redo: redo.slice(0, -1),
      });
  }

  /** Puts the marks made so far beyond undo, once mistake items rest on them. */
  settleMarks(): void {
    const withoutMarks = (changes: Change[]): Change[] =>
      changes.filter(
        ({ records }) => !records?.some(({ kind }) => kind === "questionMark"),
      );
    this.history.setState(({ undo, redo }) => ({
      undo: withoutMarks(undo),
      redo: withoutMarks(redo),
    }));
  }

  private remember(inverse: Change): void {
    this.history.setState(({ undo }) => ({
      undo: [...undo, inverse].slice(-UNDO_DEPTH),
      redo: [],
    }));
  }

  /** Gives the change that reverses it. */
  private apply({ erase = [], restore = [], records = [] }: Change): Change {
    const { batches, marks, textBoxes, notes } = this.content();
    const current = {
      questionMark: marks,
      textBox: textBoxes,
      mentorNote: notes,
    };
    const before = records.map(
      ({ kind, id }) =>
        ({
          kind,
          id,
          fields: current[kind].find((record) => record.id === id) ?? null,
        }) as RecordWrite,
    );
    this.ink.setErased(batches, erase, true);
    this.ink.setErased(batches, restore, false);
    this.save(records);
    return { erase: restore, restore: erase, records: before };
  }

  private save(records: readonly RecordWrite[]): void {
    const batches = this.ink
      .takeUnsaved()
      .map<Write>(({ id, ...fields }) => ({ kind: "inkBatch", id, fields }));
    const writes = [...batches, ...records];
    const { page, isUnsaved } = this.content();
    if (isUnsaved && writes.length > 0)
      writes.push({ kind: "notebookPage", id: page.id, fields: page });
    void this.store.write(writes);
  }
}
