import { StyleSheet, View, type ViewProps } from "react-native";

import { space } from "@/constants/theme";

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Side by side and centred, rather than one below the other. */
  row?: boolean;
  wrap?: boolean;
  /** Takes the room that is left. */
  grow?: boolean;
}

export function Stack({ gap = "md", row, wrap, grow, style, ...rest }: StackProps) {
  return (
    <View
      style={[{ gap: space[gap] }, row && styles.row, wrap && styles.wrap, grow && styles.grow, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  grow: { flex: 1 },
});
