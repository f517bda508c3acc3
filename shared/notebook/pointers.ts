import type { Point } from "@/shared/geometry/box";
import type { CameraMove } from "@/shared/notebook/camera";
import { distance, midpoint } from "@/shared/notebook/geometry";

/** For this long after the stylus, a lone finger is a resting hand. */
const STYLUS_IN_USE_MS = 30_000;
/** Between two strokes of a word the hand shifts, and that is no pinch either. */
const BETWEEN_STROKES_MS = 400;
/** A finger that has come this far, for this long, is not the first half of a pinch. */
const UNDER_WAY = { pixels: 24, ms: 200 };
const PINCH_SLOP = 10;

export type PointerKind = "finger" | "stylus" | "mouse";

export interface Contact {
  id: number;
  kind: PointerKind;
  at: Point;
  time: number;
}

/** One pointer at a time uses the tool. Points are on screen. */
export interface PointerListener {
  press(at: Point): void;
  drag(to: Point): void;
  release(): void;
  cancel(): void;
  moveCamera(move: CameraMove): void;
}

/** Decides which of the things that touch the screen draws, which pinch, and which are a palm. */
export class PointerTracker {
  private tool: { first: Contact; farthest: number } | null = null;
  private readonly fingers = new Map<number, Point>();
  private isPinching = false;
  private stylusLiftedAt = -Infinity;

  constructor(private readonly listener: PointerListener) {}

  down(contact: Contact): void {
    if (contact.kind === "finger") return this.fingerDown(contact);
    if (this.tool?.first.kind === "finger") this.cancelTool();
    this.fingers.clear();
    if (!this.tool) this.pressTool(contact);
  }

  move({ id, at }: Contact): void {
    if (this.tool?.first.id === id) {
      this.tool.farthest = Math.max(
        this.tool.farthest,
        distance(this.tool.first.at, at),
      );
      this.listener.drag(at);
    }
    const before = this.fingers.get(id);
    if (!before) return;
    const [, other] =
      [...this.fingers].find(([otherId]) => otherId !== id) ?? [];
    if (other) {
      this.isPinching ||= distance(before, at) > PINCH_SLOP;
      if (!this.isPinching) return;
      this.listener.moveCamera({
        from: midpoint(before, other),
        to: midpoint(at, other),
        zoom:
          Math.max(1, distance(at, other)) /
          Math.max(1, distance(before, other)),
      });
    }
    this.fingers.set(id, at);
  }

  up({ id, at, time }: Contact): void {
    this.fingers.delete(id);
    if (this.tool?.first.id !== id) return;
    if (this.tool.first.kind === "stylus") this.stylusLiftedAt = time;
    this.tool = null;
    this.listener.drag(at);
    this.listener.release();
  }

  /** The system took the contact away, as it does with a palm or a back swipe. */
  cancel({ id }: Contact): void {
    this.fingers.delete(id);
    if (this.tool?.first.id !== id) return;
    if (this.tool.first.kind === "finger") return this.cancelTool();
    this.tool = null;
    this.listener.release();
  }

  wheel(move: CameraMove): void {
    if (!this.tool) this.listener.moveCamera(move);
  }

  /** Lets a finger use the tool again at once. */
  forgetStylus(): void {
    this.stylusLiftedAt = -Infinity;
  }

  private fingerDown(contact: Contact): void {
    const sinceStylus = contact.time - this.stylusLiftedAt;
    if (
      sinceStylus < BETWEEN_STROKES_MS ||
      this.fingers.size === 2 ||
      this.isUnderWay(contact.time)
    )
      return;

    this.fingers.set(contact.id, contact.at);
    this.isPinching = false;
    if (this.tool) this.cancelTool();
    else if (this.fingers.size === 1 && sinceStylus > STYLUS_IN_USE_MS)
      this.pressTool(contact);
  }

  private isUnderWay(now: number): boolean {
    if (!this.tool) return false;
    const { first, farthest } = this.tool;
    return (
      first.kind !== "finger" ||
      (farthest > UNDER_WAY.pixels && now - first.time > UNDER_WAY.ms)
    );
  }

  private pressTool(first: Contact): void {
    this.tool = { first, farthest: 0 };
    this.listener.press(first.at);
  }

  private cancelTool(): void {
    this.tool = null;
    this.listener.cancel();
  }
}
