import { View, type StyleProp, type ViewStyle } from "react-native";

import { radius } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";

import { Text } from "./Text";

/** A count of new things. Nothing is drawn at zero. */
export function Badge({ count = 0, style }: { count?: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="tag" color="onAccent" maxFontSizeMultiplier={1.3}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
