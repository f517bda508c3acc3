import type { Config } from "tailwindcss";
import { palettes } from "./constants/theme";

const colors = Object.keys(palettes.light).map((name) => [
  name,
  `rgb(var(--color-${name}) / <alpha-value>)`,
]);

export default {
  content: ["./app/**/*.{ts,tsx}", "./components/**/*.{ts,tsx}"],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset declares no exports
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // Otherwise every element in a browser gets fifty variables, and each style change pays for them.
  experimental: { optimizeUniversalDefaults: true },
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
      mono: "JetBrainsMono-Medium",
    },
    extend: { maxWidth: { content: "720px" } },
  },
} satisfies Config;
