import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/Card";
import { Checkbox } from "@/components/Checkbox";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { space } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";
import type { Dose } from "@shared/api/plans";
import { durationText } from "@shared/plans/doseText";
import { setsDone } from "@shared/player/run";

import type { RunProps } from "./RunDock";

export function useSetAmount({ reps, holdSeconds }: Dose) {
  const { t } = useTranslation();
  return holdSeconds
    ? t("today.player.holdFor", { duration: durationText(holdSeconds) })
    : t("today.player.reps", { count: reps ?? 0 });
}

/** A row for each set. Ticking one by hand ticks those before it too. */
export function SetTable({ item, run, dispatch }: RunProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const amount = useSetAmount(item);
  const done = setsDone(run, item);
  return (
    <Card flush role="group" aria-label={t("today.player.sets")}>
      {Array.from({ length: item.sets }, (_, index) => {
        const name = t("today.player.set", { number: index + 1 });
        return (
          <View
            key={index}
            style={[styles.row, index > 0 && styles.divider, index === done && styles.current]}
          >
            <Stack row wrap grow style={styles.words}>
              <Text variant="cardTitle">{name}</Text>
              <Text variant="row" style={styles.shrink}>
                {amount}
              </Text>
            </Stack>
            <Checkbox
              large
              hideLabel
              label={name}
              checked={index < done}
              onChange={(checked) => dispatch({ type: "setSetsDone", count: checked ? index + 1 : index })}
            />
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.track },
  current: { backgroundColor: colors.accentWash },
  words: { rowGap: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
}));
