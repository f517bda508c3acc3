import { Keyboard } from "react-native";
import { create } from "zustand";

export const useKeyboardHeight = create<number>((set) => {
  Keyboard.addListener("keyboardDidShow", ({ endCoordinates }) =>
    set(endCoordinates.height, true),
  );
  Keyboard.addListener("keyboardDidHide", () => set(0, true));
  return 0;
});
