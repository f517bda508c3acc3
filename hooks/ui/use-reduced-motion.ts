import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

export const useReducedMotion = create<boolean>((set) => {
  const record = (reduced: boolean): void => set(reduced, true);
  void AccessibilityInfo.isReduceMotionEnabled().then(record);
  AccessibilityInfo.addEventListener("reduceMotionChanged", record);
  return false;
});
