import Feather from "@expo/vector-icons/Feather";
import { memo } from "react";
import { StyleSheet, Text, type StyleProp, type TextStyle } from "react-native";

import { size as sizes, type ColorName } from "@/constants/theme";

import { useInks } from "./Text";

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

const squares: Record<number, TextStyle> = {};

/** Registered once per size, since a browser converts an inline style again on every render. */
const squareOf = (size: number) =>
  (squares[size] ??= StyleSheet.create({
    square: { fontSize: size, lineHeight: size, width: size, height: size },
  }).square);

/** Decoration only. It draws the glyph itself, since Feather's component costs three renders per icon. */
export const Icon = memo(function Icon({ name, size = sizes.icon, color = "text", style }: IconProps) {
  const inks = useInks();
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, inks[color], squareOf(size), style]}>
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: "feather", flexShrink: 0, userSelect: "none", includeFontPadding: false },
});
