import { useFonts } from "expo-font";
import { textFonts } from "@/constants/notebook";
import type { TextFont } from "@/shared/notebook/records";

const files = Object.fromEntries(
  Object.values(textFonts).map(({ family, file }) => [family, file]),
);

/** Fetches the notebook's fonts. Until they arrive, text shows in the system's. */
export function useTextFonts(): (font: TextFont) => string | undefined {
  const [areLoaded] = useFonts(files);
  return (font) => (areLoaded ? textFonts[font].family : undefined);
}
