import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { typography, type ColorName, type Colors, type TextVariant } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function Text({ variant = "body", color = "text", center, heading, style, ...rest }: TextProps) {
  const inks = useInks();
  return (
    <NativeText
      {...(heading && { role: "heading", "aria-level": heading })}
      // Titles are large already; doubled, one German word would not fit a line.
      maxFontSizeMultiplier={variant === "title" || variant === "figure" ? 1.4 : 2}
      style={[styles[variant], inks[color], center && styles.center, style]}
      {...rest}
    />
  );
}

export type Facts = string | readonly (string | false | null | undefined)[];

/** Joins what is known with middle dots. */
export function joinFacts(facts: Facts | undefined) {
  return typeof facts === "string" ? facts : (facts?.filter(Boolean).join(" · ") ?? "");
}

export const useInks = makeStyles(
  ({ colors }) =>
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])) as Record<
      keyof Colors,
      { color: string }
    >,
);

const styles = StyleSheet.create({ ...typography, center: { textAlign: "center" } });
