import Feather from "@expo/vector-icons/Feather";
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

/** Decoration only. It draws the glyph itself, since Feather's component costs three renders per icon. */
export function Icon({ name, size = sizes.icon, color = "text", style }: IconProps) {
  const inks = useInks();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.glyph,
        inks[color],
        { fontSize: size, lineHeight: size, width: size, height: size },
        style,
      ]}
    >
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: "feather", flexShrink: 0, userSelect: "none", includeFontPadding: false },
});
