import type { Config } from "tailwindcss";
import { palettes } from "./constants/theme";

const colors = Object.keys(palettes.light).map((name) => [
  name,
  `rgb(var(--color-${name}) / <alpha-value>)`,
]);

/** Even unused, these give every element in a browser fifty variables, which slows each style change. */
const costlyPlugins = [
  "backdropFilter",
  "borderSpacing",
  "boxShadow",
  "contain",
  "filter",
  "fontVariantNumeric",
  "gradientColorStops",
  "ringWidth",
  "scrollSnapType",
  "touchAction",
  "transform",
];

export default {
  content: ["./app/**/*.{ts,tsx}", "./components/**/*.{ts,tsx}"],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset declares no exports
  presets: [require("nativewind/preset")],
  darkMode: "class",
  corePlugins: Object.fromEntries(costlyPlugins.map((name) => [name, false])),
  theme: {
    colors: {
      ...Object.fromEntries(colors),
      transparent: "transparent",
      // Tailwind colours placeholders with this.
      gray: { 400: "rgb(var(--color-muted))" },
    },
    // Android drops a custom font that is given a weight, so each weight is a family of its own.
    fontWeight: {},
    fontFamily: {
      normal: "Inter-Regular",
      semibold: "Inter-SemiBold",
      bold: "Inter-Bold",
      extrabold: "Inter-ExtraBold",
    },
    extend: {
      maxWidth: { content: "720px" },
      // NativeWind's preset extends this name, which would win over the list above.
      fontFamily: { mono: "JetBrainsMono-Medium" },
    },
  },
} satisfies Config;
