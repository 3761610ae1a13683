import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { usePracticeCalendar } from "@/components/patients/usePracticeCalendar";
import { Stack } from "@/components/Stack";
import { SyncStatus } from "@/components/sync/SyncStatus";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { radius, shadow, size, space } from "@/constants/theme";
import { useIsWide } from "@/hooks/useIsWide";
import { makeStyles } from "@/hooks/useTheme";
import type { Appointment } from "@shared/api/appointments";
import { addDays, datesBetween, localDateAt, weekStart } from "@shared/dates";

import { StatusTag } from "./StatusTag";
import { hoursOf } from "./useAppointmentTimes";

interface EntryProps {
  appointment: Appointment;
  hours: string;
  isWide: boolean;
}

const Entry = memo(function Entry({ appointment, hours, isWide }: EntryProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, patientName, status } = appointment;
  return (
    <SyncStatus recordId={id}>
      <Touchable
        testID="appointment"
        style={[styles.entry, isWide ? styles.stacked : styles.inLine]}
        onPress={() => navigation.navigate("AppointmentEditor", { appointmentId: id })}
      >
        <Text variant="detail" color="secondary">
          {hours}
        </Text>
        <Text variant="label" numberOfLines={2} style={isWide ? styles.bounded : styles.grow}>
          {patientName}
        </Text>
        {status !== "scheduled" && (
          <View>
            <StatusTag status={status} />
          </View>
        )}
      </Touchable>
    </SyncStatus>
  );
});

interface WeekViewProps {
  date: string;
  appointments: Appointment[];
  onOpenDay: (date: string) => void;
}

/** Seven columns when wide, and one day below the other on a phone. */
export function WeekView({ date, appointments, onOpenDay }: WeekViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const { format, today, timeZone } = usePracticeCalendar();
  // Days and entries are keyed by their place, so that turning a week reuses them all.
  return (
    <Stack gap="sm" style={isWide && styles.columns}>
      {datesBetween(weekStart(date), addDays(weekStart(date), 6)).map((day, column) => {
        const entries = appointments.filter(({ start }) => localDateAt(start, timeZone) === day);
        return (
          <View key={column} style={[styles.day, isWide && styles.grow]}>
            <Touchable
              style={[
                styles.entry,
                styles.head,
                isWide ? styles.columnHead : styles.inLine,
                day === today && styles.today,
              ]}
              onPress={() => onOpenDay(day)}
            >
              <Text variant="cardTitle" style={!isWide && styles.grow}>
                {format.date(day, "weekday")}
              </Text>
              {(day === today || entries.length === 0) && (
                <Text variant="detail">{t(day === today ? "calendar.today" : "calendar.free")}</Text>
              )}
            </Touchable>
            {entries.map((entry, place) => (
              <Entry
                key={place}
                hours={hoursOf(entry, format, timeZone)}
                appointment={entry}
                isWide={isWide}
              />
            ))}
          </View>
        );
      })}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  columns: { flexDirection: "row", flexGrow: 1 },
  grow: { flex: 1 },
  bounded: { maxWidth: "100%" },
  day: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    boxShadow: shadow.card,
    overflow: "hidden",
  },
  entry: {
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.track,
  },
  head: { borderTopWidth: 0 },
  columnHead: { minHeight: size.row },
  today: { backgroundColor: colors.accentWash },
  inLine: { flexDirection: "row", alignItems: "center", gap: space.md },
  stacked: { alignItems: "flex-start", gap: 2 },
}));
