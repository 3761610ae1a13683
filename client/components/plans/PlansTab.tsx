import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { QueryState } from "@/components/QueryState";
import { SectionTitle } from "@/components/SectionTitle";
import { Stack } from "@/components/Stack";
import { useExercises } from "@/hooks/useExercises";
import { usePatient } from "@/hooks/usePatients";
import { useDrafts } from "@/hooks/usePlanDrafts";
import { useLastDoses, usePlans } from "@/hooks/usePlans";
import { useTemplates } from "@/hooks/useTemplates";
import { newId } from "@/lib/ids";
import type { Patient } from "@shared/api/patients";
import type { Plan } from "@shared/api/plans";

import { DraftCard } from "./DraftCard";
import { startDraft } from "./newPlan";
import { PlanCard } from "./PlanCard";
import { StartFromSheet } from "./StartFromSheet";

const ENDED_PER_TAP = 5;

export function PlansTab({ patientId }: { patientId: string }) {
  // Loaded now, so that the editor opens filled, and later without a connection.
  useExercises();
  useLastDoses();
  useTemplates();
  return <QueryState query={usePatient(patientId)}>{(patient) => <Plans patient={patient} />}</QueryState>;
}

function Plans({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plans = usePlans(patient);
  const drafts = useDrafts(patient.id);
  const [isChoosing, setChoosing] = useState(false);
  const [endedCount, setEndedCount] = useState(ENDED_PER_TAP);
  const { today } = plans;
  const openEditor = (planId: string) => navigation.navigate("PlanEditor", { patientId: patient.id, planId });

  const card = (plan: Plan) => (
    <PlanCard
      key={plan.id}
      {...{ patient, plan, today }}
      hasUnsavedEdits={drafts.some(({ id }) => id === plan.id)}
    />
  );

  function list(all: Plan[]) {
    const unsaved = drafts.filter((draft) => !all.some(({ id }) => id === draft.id));
    const ended = all.filter(({ status }) => status === "ended");
    if (all.length + unsaved.length === 0 && !plans.isUnknown)
      return <EmptyState icon="clipboard" title={t("plans.none")} message={t("plans.noneHint")} />;
    return (
      <>
        {unsaved.map((draft) => (
          <DraftCard key={draft.id} draft={draft} onPress={() => openEditor(draft.id)} />
        ))}
        {all.filter(({ status }) => status !== "ended").map(card)}
        {ended.length > 0 && <SectionTitle caps title={t("plans.earlier")} />}
        {ended.slice(0, endedCount).map(card)}
        {ended.length > endedCount && (
          <Button
            variant="plain"
            label={t("common.showMore")}
            onPress={() => setEndedCount(endedCount + ENDED_PER_TAP)}
          />
        )}
        {plans.isUnknown && <Notice tone="neutral" icon="wifi-off" message={t("plans.notOnDevice")} />}
      </>
    );
  }

  return (
    <Stack>
      {patient.status !== "archived" && (
        <Stack row wrap gap="sm">
          <Button
            compact
            icon="plus"
            label={t("plans.new")}
            onPress={() => openEditor(newId())}
            style={styles.button}
          />
          <Button
            compact
            variant="secondary"
            icon="layers"
            label={t("plans.start.short")}
            onPress={() => setChoosing(true)}
            style={styles.button}
          />
        </Stack>
      )}
      <QueryState query={plans}>{list}</QueryState>
      {isChoosing && (
        <StartFromSheet
          patient={patient}
          onClose={() => setChoosing(false)}
          onChoose={(copy) => openEditor(startDraft(patient.id, today, copy))}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
