import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

import { themes, type Theme } from "@/constants/theme";

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Makes a hook for themed styles. They are built once per scheme, not once per component. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  const built: Partial<Record<Theme["scheme"], Styles>> = {};
  const stylesFor = (theme: Theme) => (built[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles(): Styles {
    return stylesFor(useTheme());
  };
}
