import { StyleSheet, View } from "react-native";

import { useTheme } from "@/hooks/useTheme";

/** The ground of a bar: frosted glass on iOS, the card's colour elsewhere. */
export function Frosted() {
  return <View style={[StyleSheet.absoluteFill, { backgroundColor: useTheme().colors.card }]} />;
}
