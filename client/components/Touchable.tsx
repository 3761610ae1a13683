import type { Ref } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Anything that can be pressed. It holds no animation, so long lists can afford one per row. */
export function Touchable({ role = "button", style, onPress, disabled, ...rest }: TouchableProps) {
  // react-native-web lets the space bar press buttons only.
  const spaceBar = role !== "button" && {
    onKeyDown(event: { key: string; preventDefault(): void }) {
      if (event.key !== " " || disabled) return;
      event.preventDefault();
      onPress?.();
    },
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...spaceBar}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
