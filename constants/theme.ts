/** Hues that hold 4.5:1 as text on the background, the surface and their own tint. */
const tones = {
  primary: { light: "#4F46E5", dark: "#818CF8" },
  secondary: { light: "#6D28D9", dark: "#A78BFA" },
  success: { light: "#046C4E", dark: "#34D399" },
  warning: { light: "#92400E", dark: "#FBBF24" },
  error: { light: "#B91C1C", dark: "#F87171" },
  muted: { light: "#5B6270", dark: "#9CA3AF" },
  foreground: { light: "#0F0F14", dark: "#F0F0FF" },
  sky: { light: "#075985", dark: "#38BDF8" },
  teal: { light: "#115E59", dark: "#2DD4BF" },
  rose: { light: "#BE123C", dark: "#FB7185" },
  orange: { light: "#9A3412", dark: "#FB923C" },
  plum: { light: "#A21CAF", dark: "#E879F9" },
};

const fills = {
  background: { light: "#FFFFFF", dark: "#0F0F14" },
  surface: { light: "#F8F8FC", dark: "#1A1A24" },
  border: { light: "#E5E7EB", dark: "#2D2D3D" },
  /** Fields and checkboxes, which need 3:1. */
  outline: { light: "#868C98", dark: "#6B7280" },
  /** Filled buttons and bubbles, under `white` text. */
  brand: { light: "#4F46E5", dark: "#4F46E5" },
  amber: { light: "#F59E0B", dark: "#FBBF24" },
  green: { light: "#10B981", dark: "#34D399" },
  red: { light: "#DC2626", dark: "#DC2626" },
  /** The offline banner and toasts, under `white` text. */
  night: { light: "#1C1C2E", dark: "#33334A" },
  white: { light: "#FFFFFF", dark: "#FFFFFF" },
  black: { light: "#000000", dark: "#000000" },
  paper: { light: "#FFFFFF", dark: "#FFFFFF" },
  ink: { light: "#16161D", dark: "#16161D" },
};

const tokens = { ...tones, ...fills };

export type Scheme = "light" | "dark";
export type Tone = keyof typeof tones;
export type ColorName = keyof typeof tokens;
export type Palette = Record<ColorName, string>;

function paletteOf(scheme: Scheme): Palette {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, pair]) => [name, pair[scheme]]),
  ) as Palette;
}

export const palettes: Record<Scheme, Palette> = {
  light: paletteOf("light"),
  dark: paletteOf("dark"),
};

/** The variables behind Tailwind's colour classes, as "r g b" so that `bg-primary/10` works. */
export function colorVariables(scheme: Scheme): Record<`--${string}`, string> {
  return Object.fromEntries(
    Object.entries(palettes[scheme]).map(([name, hex]) => [
      `--color-${name}`,
      [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(" "),
    ]),
  );
}

/** A pale fill and outline of one hue. */
export function tintOf(color: string): {
  backgroundColor: string;
  borderColor: string;
} {
  return { backgroundColor: `${color}15`, borderColor: `${color}30` };
}

export const shadows = {
  raised: "0 4px 8px rgba(79, 70, 229, 0.3)",
  floating: "0 4px 10px rgba(0, 0, 0, 0.18)",
};
