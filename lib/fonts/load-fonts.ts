import { loadAsync } from "expo-font";
import { interfaceFonts } from "@/constants/fonts";

/** Resolves when text can be drawn. A phone does not redraw it for a font that comes later. */
export function loadFonts(): Promise<void> {
  return loadAsync(interfaceFonts);
}
