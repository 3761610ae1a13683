import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/components/ProgressBar";
import { Text } from "@/components/Text";
import { space } from "@/constants/theme";

/** The 7-day figure at the end of a row, or nothing where there is none. */
export function AdherenceFigure({ adherence }: { adherence: number | null | undefined }) {
  const { t } = useTranslation();
  if (typeof adherence !== "number") return null;
  return (
    <View style={styles.figure}>
      <Text variant="cardTitle">{t("progress.percent", { value: adherence })}</Text>
      <ProgressBar value={adherence / 100} height={4} style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: "flex-end", gap: space.xs },
  bar: { width: 48 },
});
