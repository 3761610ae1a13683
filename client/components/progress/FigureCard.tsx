import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ProgressBar } from "@/components/ProgressBar";
import { Sheet } from "@/components/Sheet";
import { Stack } from "@/components/Stack";
import { Tag } from "@/components/Tag";
import { Text, joinFacts } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import { wallTimeAt } from "@shared/dates";
import type { Progress } from "@shared/api/progress";

/** The 7-day figure. A tap spells out its sum. */
export function FigureCard({ progress, timeZone }: { progress: Progress; timeZone: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isExplained, setIsExplained] = useState(false);
  const { adherence, noFigureReason, justStarted, noDataSince, lastPainScore, lastSyncAt, today } = progress;
  const sum = { done: progress.done, target: format.number(progress.target) };
  const sync = lastSyncAt && wallTimeAt(lastSyncAt, timeZone);
  const explain = adherence === null ? undefined : () => setIsExplained(true);

  return (
    <>
      <Card onPress={explain} testID="adherence-figure">
        <Stack gap="xs">
          <Stack row>
            <Text variant="label" color="secondary" style={{ flex: 1 }}>
              {t("progress.figure.title")}
            </Text>
            {explain && <Icon name="help-circle" color="secondary" />}
          </Stack>
          {adherence === null ? (
            <Text variant="heading">{t(`progress.noFigure.${noFigureReason ?? "no_plan"}`)}</Text>
          ) : (
            <Stack row wrap style={{ rowGap: 4 }}>
              <Text variant="figure">{t("progress.percent", { value: adherence })}</Text>
              <Text color="secondary">{t("progress.ofTarget", sum)}</Text>
              {justStarted && <Tag tone="blue" label={t("progress.justStarted")} />}
              {noDataSince && (
                <Tag
                  icon="cloud-off"
                  label={t("progress.noDataSince", { date: format.date(noDataSince, "short") })}
                />
              )}
            </Stack>
          )}
        </Stack>
        {adherence !== null && <ProgressBar value={adherence / 100} />}
        {noFigureReason === "not_joined" && <Text variant="row">{t("progress.figure.notJoined")}</Text>}
        <Stack gap="xs">
          {(lastPainScore !== null || progress.weeksOnTarget > 0) && (
            <Text variant="row">
              {joinFacts([
                lastPainScore !== null && `${t("progress.figure.lastPain")}: ${lastPainScore}`,
                progress.weeksOnTarget > 0 && `${t("progress.figure.run")}: ${progress.weeksOnTarget}`,
              ])}
            </Text>
          )}
          <Text variant="detail" color="secondary">
            {sync
              ? t("progress.figure.synced", { when: `${format.relative(sync.date, today)}, ${sync.time}` })
              : t("progress.figure.neverSynced")}
          </Text>
        </Stack>
      </Card>
      <Sheet
        visible={isExplained}
        title={t("progress.figure.sum", sum)}
        onClose={() => setIsExplained(false)}
      >
        <Text>{t("progress.figure.doneRule", sum)}</Text>
        <Text>{t("progress.figure.targetRule", sum)}</Text>
        {justStarted && <Text>{t("progress.figure.justStartedRule")}</Text>}
        <Text color="secondary">{t("progress.figure.capRule")}</Text>
      </Sheet>
    </>
  );
}
