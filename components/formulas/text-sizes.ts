import { Dimensions } from "react-native";
import { UNITS_PER_EM } from "@/shared/formulas/routes";

/** The kit's two reading sizes. A formula is larger, to match the height of Inter's small letters. */
export const textSizes = {
  answer: { formula: 17.5, line: 25 },
  body: { formula: 16, line: 21 },
};
export type TextSize = keyof typeof textSizes;

/** Points per drawing unit. Formulas grow with the system's text size, as the kit's text does. */
export function formulaScale(size: TextSize): number {
  const fontScale = Math.min(2, Dimensions.get("window").fontScale);
  return (textSizes[size].formula * fontScale) / UNITS_PER_EM;
}
