import type { Box, Point } from "@/shared/geometry/box";
import { clamp, cutToPage, type Size } from "@/shared/notebook/page-space";
import { PAGE_WIDTH } from "@/shared/notebook/records";

const MARGIN = 8;
const DEEPEST_ZOOM = 6;

/** A place on the page shows on screen at `place * scale + (x, y)`. */
export interface Camera extends Point {
  scale: number;
}

/** The part of the screen that shows a page. */
export interface Viewport extends Size {
  pageHeight: number;
}

function widthScale({ width }: Viewport): number {
  return (width - 2 * MARGIN) / PAGE_WIDTH;
}

function wholeScale(viewport: Viewport): number {
  const toFitHeight = (viewport.height - 2 * MARGIN) / viewport.pageHeight;
  return clamp(toFitHeight, widthScale(viewport) / 4, widthScale(viewport));
}

function allowedScale(scale: number, viewport: Viewport): number {
  return clamp(
    scale,
    wholeScale(viewport),
    DEEPEST_ZOOM * widthScale(viewport),
  );
}

function allowedOffset(offset: number, page: number, screen: number): number {
  const spare = screen - page;
  return spare >= 2 * MARGIN
    ? spare / 2
    : clamp(offset, spare - MARGIN, MARGIN);
}

/** The nearest camera that keeps the page in view. */
export function keepInView(camera: Camera, viewport: Viewport): Camera {
  const scale = allowedScale(camera.scale, viewport);
  return {
    scale,
    x: allowedOffset(camera.x, PAGE_WIDTH * scale, viewport.width),
    y: allowedOffset(camera.y, viewport.pageHeight * scale, viewport.height),
  };
}

export function fitCamera(viewport: Viewport, fit: "whole" | "width"): Camera {
  const scale = fit === "whole" ? wholeScale(viewport) : widthScale(viewport);
  return keepInView({ x: MARGIN, y: MARGIN, scale }, viewport);
}

/** A move of the fingers or the wheel, on screen. */
export interface CameraMove {
  from: Point;
  to: Point;
  zoom: number;
}

export function toPage({ x, y, scale }: Camera, onScreen: Point): Point {
  return { x: (onScreen.x - x) / scale, y: (onScreen.y - y) / scale };
}

/** What lay under `from` comes to lie under `to`. */
export function moveCamera(
  camera: Camera,
  { from, to, zoom }: CameraMove,
  viewport: Viewport,
): Camera {
  const held = toPage(camera, from);
  const scale = allowedScale(camera.scale * zoom, viewport);
  return keepInView(
    { scale, x: to.x - held.x * scale, y: to.y - held.y * scale },
    viewport,
  );
}

/** What is on screen, and a margin to scroll into. A whole zoomed page would not fit a phone's memory. */
export function regionToDraw(
  camera: Camera,
  { width, height, pageHeight }: Viewport,
): Box {
  const corner = toPage(camera, { x: -width / 4, y: -height / 2 });
  return cutToPage(
    {
      ...corner,
      w: (1.5 * width) / camera.scale,
      h: (2 * height) / camera.scale,
    },
    pageHeight,
  );
}
