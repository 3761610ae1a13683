import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Language } from "@shared/languages";

export interface Preferences {
  appearance: "system" | "light" | "dark";
  language: "system" | Language;
}

/** Choices that belong to the device, whoever is signed in. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ appearance: "system", language: "system" }), {
    name: "preferences",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setPreferences(change: Partial<Preferences>) {
  usePreferences.setState(change);
}
