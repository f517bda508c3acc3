import { Asset } from "expo-asset";
import { interfaceFonts } from "@/constants/fonts";

/** A browser redraws text when its font arrives, so nothing waits, or polls as expo-font does. */
export async function loadFonts(): Promise<void> {
  for (const [family, file] of Object.entries(interfaceFonts)) {
    const font = new FontFace(family, `url("${Asset.fromModule(file).uri}")`);
    document.fonts.add(font);
    font.load().catch(() => undefined);
  }
}
