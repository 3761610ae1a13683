import { View } from "react-native";

import { makeStyles } from "@/hooks/useTheme";
import { i18n } from "@/lib/i18n";

/** The last seven days, today last: filled when something was done, a dash when nothing was prescribed. */
export function WeekStrip({ days }: { days: readonly (number | null)[] }) {
  const styles = useStyles();
  const label = i18n.t("patients.row.strip", { count: days.filter(Boolean).length });
  return (
    <View role="img" accessible aria-label={label} style={styles.strip}>
      {days.map((done, index) => (
        <View
          key={index}
          style={done === null ? styles.unprescribed : done > 0 ? styles.done : styles.open}
        />
      ))}
    </View>
  );
}

const day = { width: 10, height: 10, borderRadius: 3 };

const useStyles = makeStyles(({ colors }) => ({
  strip: { flexDirection: "row", alignItems: "center", gap: 3 },
  done: { ...day, backgroundColor: colors.success },
  open: { ...day, borderWidth: 1, borderColor: colors.outline },
  unprescribed: { ...day, height: 2, backgroundColor: colors.divider },
}));
