import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { size, space } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { makeStyles } from "@/hooks/useTheme";
import type { GridCell, GridRow } from "@shared/adherence/breakdown";
import { isDone } from "@shared/adherence/logs";
import { weekdayOf } from "@shared/dates";

import { DayMark } from "./DayMark";

export function GridHead({ dates, today, isBroad }: { dates: string[]; today: string; isBroad: boolean }) {
  const styles = useStyles();
  const format = useFormat();
  return (
    <View aria-hidden style={[styles.cells, styles.head, isBroad && styles.broadCells]}>
      {dates.map((date) => (
        <Text
          key={date}
          variant="tag"
          center
          color={date === today ? "accentText" : "secondary"}
          maxFontSizeMultiplier={1.3}
          style={styles.day}
        >
          {`${format.weekday(weekdayOf(date))}\n${Number(date.slice(8))}`}
        </Text>
      ))}
    </View>
  );
}

interface GridLineProps {
  row: GridRow;
  title: string;
  /** There is room for the title beside the days. */
  isBroad: boolean;
  onPressTitle: () => void;
  onPressCell: (row: GridRow, cell: GridCell) => void;
}

export function GridLine({ row, title, isBroad, onPressTitle, onPressCell }: GridLineProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  return (
    <View style={[styles.line, isBroad && styles.broadLine]}>
      <Touchable onPress={onPressTitle} style={[styles.title, isBroad && styles.broadTitle]}>
        <Text variant="label" style={styles.name}>
          {title}
        </Text>
        <Text variant="row" color="secondary">
          {t("progress.ofTarget", { done: row.done, target: format.number(row.target) })}
        </Text>
        <Icon name="more-vertical" size={18} color="secondary" />
      </Touchable>
      <View style={[styles.cells, isBroad && styles.broadCells]}>
        {row.cells.map((cell) => {
          const state = t(`progress.grid.state.${cell.state}`);
          const label = t("progress.grid.cell", {
            exercise: title,
            date: format.date(cell.date, "full"),
            state,
          });
          const hasNote = cell.logs.some(
            (log) => !log.undoneAt && (log.comment || typeof log.painScore === "number"),
          );
          return (
            <Touchable
              key={cell.date}
              aria-label={hasNote ? `${label}. ${t("progress.grid.hasNote")}` : label}
              disabled={cell.state === "unprescribed" && cell.logs.length === 0}
              onPress={() => onPressCell(row, cell)}
              style={styles.cell}
            >
              <DayMark
                state={cell.state}
                hasNote={hasNote}
                byTherapist={cell.logs.filter(isDone).every((log) => log.byTherapist)}
              />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { borderTopWidth: 1, borderTopColor: colors.track, paddingBottom: space.xs },
  broadLine: { flexDirection: "row", alignItems: "center", paddingTop: space.xs },
  title: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingTop: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  broadTitle: { flex: 1, paddingTop: 0 },
  name: { flex: 1 },
  cells: { flexDirection: "row", paddingHorizontal: space.xs },
  broadCells: { width: 7 * size.field + space.sm, alignSelf: "flex-end" },
  head: { paddingBottom: space.sm },
  day: { flex: 1 },
  cell: { flex: 1, height: size.target, alignItems: "center", justifyContent: "center" },
}));
