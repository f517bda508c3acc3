import type { Box, Point } from "@/shared/geometry/box";
import { distance } from "@/shared/notebook/geometry";
import type { PageQuestion } from "@/shared/notebook/questions";
import type { InkColor } from "@/shared/notebook/records";
import type { Line, Stroke } from "@/shared/notebook/stroke";
import type { SavedTextBox } from "@/shared/notebook/text-layout";

const TAP_SLOP_PIXELS = 10;

/** The page as it is when a tool is pressed on it. */
export interface Scene {
  height: number;
  /** One point of the screen, in page units. */
  pixel: number;
  color: InkColor;
  strokes: readonly Stroke[];
  textBoxes: readonly SavedTextBox[];
  questions: readonly PageQuestion[];
  /** The question whose box has handles. */
  activeQuestion: PageQuestion | undefined;
}

/** What shows while the tool is down. Nothing is saved yet, so a cancelled drag leaves no trace. */
export type Draft =
  | { type: "line"; line: Line }
  | { type: "erase"; strokeIds: ReadonlySet<string>; at: Point; radius: number }
  | { type: "loop"; points: Point[] }
  | { type: "box"; box: Box; question: PageQuestion | null }
  | { type: "moveText"; textBox: SavedTextBox };

/** What lifting the tool asks for. */
export type Outcome =
  | Exclude<Draft, { type: "loop" }>
  | { type: "select"; strokes: Stroke[] }
  | { type: "toggle"; question: PageQuestion }
  | { type: "pin"; at: Point }
  | { type: "editText"; textBox: SavedTextBox }
  | { type: "newText"; at: Point };

/** A tool between press and lift. Points are in page units. */
export interface Drag {
  move(to: Point): void;
  draft(): Draft | null;
  finish(): Outcome | null;
}

export function isBeyondTap(from: Point, to: Point, pixel: number): boolean {
  return distance(from, to) > TAP_SLOP_PIXELS * pixel;
}
