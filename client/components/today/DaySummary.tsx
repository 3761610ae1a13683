import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ProgressBar } from "@/components/ProgressBar";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { size } from "@/constants/theme";
import { resumable, useAttempts } from "@/hooks/useAttempts";
import { useFormat } from "@/hooks/useFormat";
import type { Day, DayEntry } from "@shared/adherence/due";

import { openPlayer } from "./entryMenu";

/** A skipped exercise is off the day's list, so it holds no bar back. */
const isOnTheList = ({ state }: DayEntry) => state === "due" || state === "done";
const shareDone = ({ state, timesDone, item }: DayEntry) =>
  state === "done" ? 1 : timesDone / item.timesPerDay;

function StartButton({ entries }: { entries: DayEntry[] }) {
  const { t } = useTranslation();
  const isBegun = useAttempts(({ byItem }) =>
    entries.some(({ item, state }) => state === "due" && resumable(byItem[item.itemId], item)),
  );
  return (
    <Button icon="play" label={t(isBegun ? "today.resume" : "today.start")} onPress={() => openPlayer()} />
  );
}

/** Where the day stands, and its one next step. */
export function DaySummary({ day }: { day: Day }) {
  const { t } = useTranslation();
  const format = useFormat();
  const listed = day.entries.filter(isOnTheList);
  const done = listed.filter(({ state }) => state === "done").length;
  const [nextDay] = day.entries.flatMap(({ nextDueOn }) => nextDueOn ?? []).sort();
  const next = nextDay && t("today.nextDay", { day: format.day(nextDay, day.date) });

  if (day.state === "rest") {
    return (
      <Card>
        <IconTile icon="coffee" tone="teal" />
        <Text variant="heading" heading={2}>
          {t("today.rest.title")}
        </Text>
        <Text>{t("today.rest.message")}</Text>
        {next && <Text color="secondary">{next}</Text>}
      </Card>
    );
  }

  // Due and done are equally high, so that the last tick moves nothing below.
  const isDue = day.state === "due";
  const share = listed.reduce((sum, entry) => sum + shareDone(entry), 0) / listed.length;
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="heading" heading={2}>
          {isDue ? t("today.progress", { done, total: listed.length }) : t("today.done.title")}
        </Text>
        <Text color="secondary">
          {isDue ? t("today.minutesLeft", { count: day.minutesLeft }) : next || t("today.done.planEnds")}
        </Text>
      </Stack>
      <ProgressBar value={share} color={isDue ? "accent" : "success"} />
      {isDue ? (
        <StartButton entries={day.entries} />
      ) : (
        <Stack row style={styles.cheer}>
          <IconTile icon={done > 0 ? "award" : "coffee"} tone="success" />
          <Text variant="section" style={styles.grow}>
            {t(done > 0 ? "today.done.message" : "today.done.allSkipped")}
          </Text>
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ cheer: { minHeight: size.button }, grow: { flex: 1, minWidth: 0 } });
