import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { radius } from "@/constants/theme";
import { makeStyles, useTheme } from "@/hooks/useTheme";
import type { GridCell } from "@shared/adherence/breakdown";

interface DayMarkProps {
  state: GridCell["state"];
  byTherapist?: boolean;
  hasNote?: boolean;
  small?: boolean;
}

/** What became of an exercise on one day. Each state has its own shape, not just its own colour. */
export function DayMark({ state, byTherapist, hasNote, small }: DayMarkProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const size = small ? 11 : 18;
  return (
    <View style={[styles.mark, small && styles.small, styles[state]]}>
      {state === "done" && (
        <Icon name={byTherapist ? "edit-2" : "check"} size={byTherapist ? size - 2 : size} color="onStatus" />
      )}
      {state === "skipped" && (
        <Icon name="skip-forward" size={size - 2} style={{ color: tones.brown.text }} />
      )}
      {state === "unprescribed" && <View style={styles.dash} />}
      {hasNote && <NoteDot corner />}
    </View>
  );
}

export function NoteDot({ corner }: { corner?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.dot, corner && styles.corner]} />;
}

const useStyles = makeStyles(({ colors, tones }) => ({
  mark: {
    width: 30,
    height: 30,
    borderRadius: radius.control,
    alignItems: "center",
    justifyContent: "center",
  },
  small: { width: 16, height: 16, borderRadius: 4 },
  done: { backgroundColor: colors.success },
  skipped: { backgroundColor: tones.brown.wash, borderWidth: 1, borderColor: tones.brown.text },
  open: { borderWidth: 1, borderColor: colors.outline },
  unprescribed: {},
  dash: { width: 8, height: 2, backgroundColor: colors.outline },
  dot: {
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: tones.blue.text,
  },
  corner: { position: "absolute", top: -4, right: -4 },
}));
