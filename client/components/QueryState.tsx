import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { errorText } from "@/lib/errorText";

import { EmptyState } from "./EmptyState";

export function LoadingState() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.loading}>
      <ActivityIndicator aria-label={t("common.loading")} size="large" color={colors.accent} />
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error?: unknown; onRetry?: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={error ? "alert-circle" : "wifi-off"}
      tone="neutral"
      title={t("common.notLoaded")}
      message={error ? errorText(error) : t("common.notOnDevice")}
      action={onRetry && { label: t("common.retry"), variant: "secondary", onPress: onRetry }}
    />
  );
}

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error?: unknown; fetchStatus?: string; refetch?: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data whenever there is some, however old, and otherwise why there is none. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error || query.fetchStatus === "paused") {
    return <ErrorState error={query.error} onRetry={query.refetch && (() => void query.refetch?.())} />;
  }
  return <LoadingState />;
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: space.xxl },
});
