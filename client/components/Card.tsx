import { View, type ViewProps } from "react-native";

import { radius, shadow, space } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";

import { Touchable } from "./Touchable";

interface CardProps extends ViewProps {
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  /** No padding or gap, for a card of rows. */
  flush?: boolean;
}

export function Card({ onPress, flush, style, ...rest }: CardProps) {
  const styles = useStyles();
  const look = [styles.card, flush ? styles.flush : styles.padded, style];
  return onPress ? <Touchable onPress={onPress} style={look} {...rest} /> : <View style={look} {...rest} />;
}

const useStyles = makeStyles(({ colors }) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card, boxShadow: shadow.card },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: "hidden" },
}));
