import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ExerciseSheet } from "@/components/exercises/ExerciseSheet";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { joinFacts, Text } from "@/components/Text";
import { useFormat } from "@/hooks/useFormat";
import { useDrafts } from "@/hooks/usePlanDrafts";
import { showMenu } from "@/lib/overlays";
import type { Patient } from "@shared/api/patients";
import type { Plan } from "@shared/api/plans";

import { EditSyncStatus } from "./EditSyncStatus";
import { HistoryCard } from "./HistoryCard";
import { ItemRow } from "./ItemRow";
import { periodText, sizeFacts } from "./planFacts";
import { PreviewSheet } from "./PreviewSheet";
import { SaveTemplateSheet } from "./SaveTemplateSheet";
import { StatusTag } from "./StatusTag";
import { usePlanActions } from "./usePlanActions";

interface PlanViewProps {
  patient: Patient;
  plan: Plan;
  today: string;
  onClose: () => void;
}

export function PlanView({ patient, plan, today, onClose }: PlanViewProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = usePlanActions(patient, plan, today, onClose);
  const hasUnsavedEdits = useDrafts(patient.id).some(({ id }) => id === plan.id);
  const [sheet, setSheet] = useState<"preview" | "template" | { exerciseId: string }>();
  const closeSheet = () => setSheet(undefined);
  const edit = () => actions.openEditor(plan.id);
  const hasRows = plan.items.length > 0;
  const main = actions.edit ?? actions.continue;

  const openMenu = () =>
    showMenu({
      title: plan.name,
      items: [
        hasRows && {
          label: t("plans.actions.saveTemplate"),
          icon: "bookmark",
          onPress: () => setSheet("template"),
        },
        actions.continue,
        actions.end,
        actions.remove,
      ],
    });

  const footer = (
    <Stack row wrap gap="sm">
      {actions.handout && <Button variant="secondary" {...actions.handout} style={styles.button} />}
      {main && <Button {...main} style={styles.button} />}
    </Stack>
  );

  return (
    <Screen
      title={plan.name}
      facts={[patient.name, periodText(plan, today, t, format)]}
      actions={
        <IconButton
          icon="more-vertical"
          label={t("common.actionsFor", { name: plan.name })}
          onPress={openMenu}
        />
      }
      footer={footer}
    >
      <Stack row wrap gap="sm">
        <StatusTag plan={plan} today={today} />
        <Text variant="detail" color="secondary">
          {joinFacts(sizeFacts(plan.items, t))}
        </Text>
      </Stack>
      <EditSyncStatus recordId={plan.id} onEdit={edit} />
      {hasUnsavedEdits && (
        <Notice icon="edit-2" message={t("plans.unsavedHint")}>
          <Button compact variant="secondary" label={t("common.unsaved.keep")} onPress={edit} />
        </Notice>
      )}
      <Card flush>
        {plan.items.map((item, at) => (
          <ItemRow key={item.id} item={item} divider={at > 0} onPress={() => setSheet(item)} />
        ))}
      </Card>
      {hasRows && plan.status !== "ended" && (
        <Button
          compact
          variant="plain"
          icon="eye"
          label={t("plans.actions.preview")}
          onPress={() => setSheet("preview")}
        />
      )}
      <HistoryCard planId={plan.id} />
      {sheet === "preview" && (
        <PreviewSheet
          patient={patient}
          save={{ ...plan, status: "active" }}
          today={today}
          onClose={closeSheet}
        />
      )}
      {sheet === "template" && <SaveTemplateSheet source={plan} onClose={closeSheet} />}
      {typeof sheet === "object" && <ExerciseSheet exerciseId={sheet.exerciseId} onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
