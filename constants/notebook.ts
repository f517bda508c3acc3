import { palettes } from "@/constants/theme";

/** Paper is white in both themes, so whatever lies on it keeps its light colours. */
export const onPaper = palettes.light;

export const inkColors = {
  black: onPaper.ink,
  blue: "#1D4ED8",
  red: onPaper.red,
};

/** The fonts of text boxes, cut to Turkish and English letters by `scripts/subset-fonts.ts`. */
export const textFonts = {
  print: {
    family: "Nunito-Medium",
    file: require("@/assets/fonts/Nunito-Medium.ttf"),
  },
  book: {
    family: "Lora-Regular",
    file: require("@/assets/fonts/Lora-Regular.ttf"),
  },
  hand: {
    family: "Caveat-Medium",
    file: require("@/assets/fonts/Caveat-Medium.ttf"),
  },
};
