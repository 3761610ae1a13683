import { StyleSheet } from "react-native";

import { shadow, space } from "@/constants/theme";
import { useBottomInset } from "@/hooks/useEdgeInsets";
import { haptics } from "@/lib/haptics";

import { IconButton } from "./IconButton";

/** Floats in the lower right corner of its parent. `Screen` places it through its `add` prop. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }) {
  const bottom = useBottomInset() + space.lg;
  return (
    <IconButton
      icon="plus"
      label={label}
      variant="accent"
      large
      style={[styles.floating, { bottom }]}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
    />
  );
}

const styles = StyleSheet.create({
  floating: { position: "absolute", right: space.lg, boxShadow: shadow.floating },
});
