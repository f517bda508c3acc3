// A browser's own elements take the same props, without two components around each shape.
export const Circle = "circle";
export const Path = "path";
export const Polygon = "polygon";
export const Polyline = "polyline";
export const Rect = "rect";
export const Svg = "svg";
export const Text = "text";
