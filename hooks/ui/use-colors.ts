import { createContext, use } from "react";
import { palettes, type Palette, type Scheme } from "@/constants/theme";

export const SchemeContext = createContext<Scheme>("light");

/** The theme's colours, for what a class name cannot style. */
export function useColors(): Palette {
  return palettes[use(SchemeContext)];
}
