import { BlurView } from "expo-blur";
import { StyleSheet } from "react-native";

import { useTheme } from "@/hooks/useTheme";

export function Frosted() {
  return <BlurView tint={useTheme().scheme} intensity={100} style={StyleSheet.absoluteFill} />;
}
