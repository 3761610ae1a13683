import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PagedCard } from "@/components/PagedCard";
import { Text } from "@/components/Text";
import { space } from "@/constants/theme";
import { useMe } from "@/hooks/useAccount";
import { useFormat } from "@/hooks/useFormat";
import { usePlanHistory } from "@/hooks/usePlans";
import { useSyncState } from "@/hooks/useSync";
import { makeStyles } from "@/hooks/useTheme";

import { ChangeList } from "./ChangeList";

export function HistoryCard({ planId }: { planId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const timeZone = useMe()?.practice?.timeZone ?? "UTC";
  // The server has no history of a plan that has not reached it.
  const isUnsent = useSyncState(planId).write?.route === "POST /plans";
  const { data, error } = usePlanHistory(planId, !isUnsent);
  return (
    <PagedCard
      testID="plan-history"
      title={t("plans.history")}
      items={data?.filter(({ changes }) => changes.length > 0) ?? []}
      first={4}
      emptyText={isUnsent ? t("sync.waiting") : error ? t("common.notOnDevice") : undefined}
      renderRow={({ version, savedAt, changes }) => (
        <View key={version} style={styles.entry}>
          <Text variant="label">{format.dateTime(savedAt, timeZone, "weekdayYear")}</Text>
          <ChangeList changes={changes} />
        </View>
      )}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  entry: { padding: space.lg, gap: space.sm, borderTopWidth: 1, borderTopColor: colors.track },
}));
