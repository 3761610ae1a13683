import { useEffect, useState } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

const DOUBLE_TAP_MS = 400;

interface SteadyTapsProps extends ViewProps {
  /** Changes whenever the controls within come to do something else. */
  meaning: string;
  /** Also when they first appear, for controls that take the place of others. */
  fromStart?: boolean;
}

/** An unsteady finger taps twice. This swallows the second tap, which would undo the first or take the next step. */
export function SteadyTaps({ meaning, fromStart, style, ...rest }: SteadyTapsProps) {
  const [settled, setSettled] = useState(fromStart ? null : meaning);
  const isSettled = settled === meaning;
  useEffect(() => {
    if (isSettled) return;
    const timer = setTimeout(() => setSettled(meaning), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isSettled, meaning]);
  return <View collapsable={false} style={[style, !isSettled && styles.deaf]} {...rest} />;
}

const styles = StyleSheet.create({ deaf: { pointerEvents: "box-only" } });
