import { type ReactElement, useEffect, useRef } from "react";
import type { PointerSurfaceProps } from "@/components/notebook/pointer-surface";
import type { Point } from "@/shared/geometry/box";
import type {
  Contact,
  PointerKind,
  PointerTracker,
} from "@/shared/notebook/pointers";

const kinds: Record<string, PointerKind> = { pen: "stylus", touch: "finger" };
const LARGEST_WHEEL_STEP = 25;

function listen(
  surface: HTMLElement,
  tracker: PointerTracker,
  signal: AbortSignal,
): void {
  // Measured once a gesture: measuring on each move would force a layout.
  let frame = new DOMRect();
  const pointOf = ({ clientX, clientY }: MouseEvent): Point => ({
    x: clientX - frame.x,
    y: clientY - frame.y,
  });
  const contactOf = (event: PointerEvent, sample = event): Contact => ({
    id: event.pointerId,
    kind: kinds[event.pointerType] ?? "mouse",
    at: pointOf(sample),
    time: sample.timeStamp,
  });
  const on = <Type extends keyof HTMLElementEventMap>(
    type: Type,
    handle: (event: HTMLElementEventMap[Type]) => void,
  ): void =>
    surface.addEventListener(type, handle, {
      signal,
      capture: true,
      passive: false,
    });

  on("pointerdown", (event) => {
    if (event.button !== 0) return;
    frame = surface.getBoundingClientRect();
    tracker.down(contactOf(event));
    (event.target as Element).setPointerCapture(event.pointerId);
  });
  on("pointermove", (event) => {
    // Browsers offer the points between frames only over HTTPS.
    const samples = event.getCoalescedEvents?.() ?? [];
    for (const sample of samples.length > 0 ? samples : [event])
      tracker.move(contactOf(event, sample));
  });
  on("pointerup", (event) => tracker.up(contactOf(event)));
  on("pointercancel", (event) => tracker.cancel(contactOf(event)));
  // The tool has handled a pointer's click. A keyboard's or a screen reader's has no count, and goes through.
  on("click", (event) => event.detail > 0 && event.stopPropagation());
  on("contextmenu", (event) => event.preventDefault());
  on("wheel", (event) => {
    event.preventDefault();
    frame = surface.getBoundingClientRect();
    const from = pointOf(event);
    const step =
      Math.sign(event.deltaY) *
      Math.min(Math.abs(event.deltaY), LARGEST_WHEEL_STEP);
    // A trackpad's pinch arrives as a wheel with Ctrl.
    tracker.wheel(
      event.ctrlKey || event.metaKey
        ? { from, to: from, zoom: Math.exp(-step / 100) }
        : {
            from,
            to: { x: from.x - event.deltaX, y: from.y - event.deltaY },
            zoom: 1,
          },
    );
  });
}

/** Uses the browser's pointer events: on the web, Gesture Handler cannot tell a stylus from the palm that landed first. */
export function PointerSurface({
  tracker,
  label,
  children,
}: PointerSurfaceProps): ReactElement {
  const surface = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const listening = new AbortController();
    if (surface.current) listen(surface.current, tracker, listening.signal);
    return () => listening.abort();
  }, [tracker]);

  return (
    <div
      ref={surface}
      role="group"
      aria-label={label}
      className="absolute inset-0 cursor-crosshair select-none overflow-clip [touch-action:none]"
    >
      {children}
    </div>
  );
}
