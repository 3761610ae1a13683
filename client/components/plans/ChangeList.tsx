import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { space } from "@/constants/theme";
import { useExerciseTitles } from "@/hooks/useExercises";
import { useFormat } from "@/hooks/useFormat";
import type { PlanChange } from "@shared/api/plans";
import { doseChangeTexts, doseText } from "@shared/plans/doseText";

const icons: Record<PlanChange["kind"], IconName> = {
  created: "file-plus",
  activated: "check-circle",
  ended: "stop-circle",
  reordered: "list",
  name: "edit-2",
  startDate: "calendar",
  endDate: "calendar",
  added: "plus",
  removed: "minus",
  swapped: "repeat",
  dose: "sliders",
};

export function ChangeList({ changes }: { changes: readonly PlanChange[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const titleOf = useExerciseTitles();

  /** A headline, then its details. */
  function linesOf(change: PlanChange): string[] {
    switch (change.kind) {
      case "name":
      case "startDate":
      case "endDate": {
        const shown = (value: string | null) =>
          !value ? t("plans.change.none") : change.kind === "name" ? value : format.date(value);
        return [t(`plans.fields.${change.kind}`), `${shown(change.before)} → ${shown(change.after)}`];
      }
      case "added":
        return [
          t("plans.change.added", { title: titleOf(change.exerciseId) }),
          doseText(change.dose, format.language),
        ];
      case "removed":
        return [t("plans.change.removed", { title: titleOf(change.exerciseId) })];
      case "swapped":
        return [
          t("plans.change.swapped", {
            before: titleOf(change.beforeExerciseId),
            title: titleOf(change.exerciseId),
          }),
          doseText(change.dose, format.language),
        ];
      case "dose": {
        const { note } = change.dose;
        const noteChange = note ? t("plans.change.note", { note }) : t("plans.change.noteRemoved");
        return [
          titleOf(change.exerciseId),
          ...doseChangeTexts(change.before, change.dose, format.language),
          ...(note === change.before.note ? [] : [noteChange]),
        ];
      }
      default:
        return [t(`plans.change.${change.kind}`)];
    }
  }

  return (
    <Stack gap="sm">
      {changes.map((change, at) => {
        const [headline, ...details] = linesOf(change);
        return (
          <View key={at} style={styles.change}>
            <Icon name={icons[change.kind]} size={18} color="secondary" />
            <View style={styles.words}>
              <Text variant="row">{headline}</Text>
              {details.map((detail) => (
                <Text key={detail} variant="detail" color="secondary">
                  {detail}
                </Text>
              ))}
            </View>
          </View>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({ change: { flexDirection: "row", gap: space.md }, words: { flex: 1 } });
