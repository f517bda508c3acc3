import AsyncStorage from "@react-native-async-storage/async-storage";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";
import type { InkColor, TextFont } from "@/shared/notebook/records";

interface PenSettings {
  color: InkColor;
  font: TextFont;
  convertsOnLift: boolean;
}

/** The same on every page of this device. */
export const penSettings = createStore<PenSettings>()(
  persist(
    (): PenSettings => ({
      color: "black",
      font: "print",
      convertsOnLift: false,
    }),
    {
      name: "sorudas.pen",
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);
