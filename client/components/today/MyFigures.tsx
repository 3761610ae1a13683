import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ProgressBar } from "@/components/ProgressBar";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import { isOnTarget } from "@shared/adherence/figure";
import type { Progress } from "@shared/api/progress";

function cheerFor({ adherence, done }: Progress) {
  if (isOnTarget(adherence)) return "onTarget";
  return done > 0 ? "going" : "fresh";
}

/** The therapist's figures, worded for the patient: they count what was done and never what was missed. */
export function MyFigures({ progress }: { progress: Progress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { adherence, done, target, weeksOnTarget } = progress;
  return (
    <Stack row wrap style={styles.tiles}>
      {adherence !== null && (
        <Card testID="adherence-figure" style={styles.tile}>
          <Stack row wrap>
            <IconTile icon="check-circle" tone="success" />
            <Text variant="figure">{t("progress.percent", { value: adherence })}</Text>
          </Stack>
          <ProgressBar value={adherence / 100} color={isOnTarget(adherence) ? "success" : "accent"} />
          <Stack gap="xs">
            <Text variant="cardTitle">{t("today.lastDays", { done, total: format.number(target) })}</Text>
            <Text color="secondary">{t(`today.mine.cheer.${cheerFor(progress)}`)}</Text>
          </Stack>
        </Card>
      )}
      <Card style={styles.tile}>
        <Stack row>
          <IconTile icon="award" />
          <Text variant="section" style={styles.grow}>
            {weeksOnTarget > 0 ? t("today.mine.run", { count: weeksOnTarget }) : t("today.mine.noRun")}
          </Text>
        </Stack>
        <Text color="secondary">{t("today.mine.runRule")}</Text>
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: "stretch" },
  tile: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  grow: { flex: 1, minWidth: 0 },
});
