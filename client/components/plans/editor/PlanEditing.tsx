import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Stack } from "@/components/Stack";
import { useLogbook } from "@/hooks/useCompletions";
import { useDraft } from "@/hooks/usePlanDrafts";
import { endPlan, savePlan } from "@/hooks/usePlans";
import { confirmDiscard, toast } from "@/lib/overlays";
import type { Patient } from "@shared/api/patients";
import { planInput, type Plan } from "@shared/api/plans";
import { addDays } from "@shared/dates";
import { canMoveStart } from "@shared/plans/applySave";
import { overlappedPlan } from "@shared/plans/content";

import { blankPlan, continueAsDraft, withCopy } from "../newPlan";
import { PreviewSheet } from "../PreviewSheet";
import { SaveTemplateSheet } from "../SaveTemplateSheet";
import { StartFromSheet } from "../StartFromSheet";
import { Builder } from "./Builder";
import { NameField } from "./NameField";
import { PlanDates } from "./PlanDates";
import { hasRoomFor } from "./useRowActions";
import { useSaving } from "./useSaving";

interface PlanEditingProps {
  patient: Patient;
  plans: Plan[];
  today: string;
  planId: string;
  itemId?: string;
  refetch: () => Promise<unknown>;
  onLeave: () => void;
  onMovedTo: (planId: string) => void;
}

export function PlanEditing({
  patient,
  plans,
  today,
  planId,
  itemId,
  refetch,
  onLeave,
  onMovedTo,
}: PlanEditingProps) {
  const { t } = useTranslation();
  const plan = plans.find(({ id }) => id === planId);
  const blank = useMemo(() => blankPlan(today), [today]);
  const draft = useDraft(planId, patient.id, plan, blank);
  const saving = useSaving(planId, draft, refetch);
  const logs = useLogbook(patient.id).data?.logs;
  const [sheet, setSheet] = useState<"start" | "preview" | "template">();
  const [isNew] = useState(!plan);
  const [copies, setCopies] = useState(0);
  const closeSheet = () => setSheet(undefined);

  const { content } = draft;
  const hasRows = content.items.length > 0;
  const status = plan?.status ?? "draft";
  const overlapped = status === "draft" ? overlappedPlan(planId, content, plans, today) : undefined;
  const saveOf = (as: "draft" | "active") => ({ ...content, id: planId, patientId: patient.id, status: as });

  async function makeWay(old: Plan) {
    if (content.startDate <= today || content.startDate <= old.startDate) await endPlan(patient, old);
    else await savePlan(patient, { ...old, endDate: addDays(content.startDate, -1) }, old.version);
  }

  const save = (as: "draft" | "active") =>
    saving.save({
      checked: planInput.safeParse(saveOf(as)),
      async send() {
        if (as === "active" && overlapped) await makeWay(overlapped);
        await savePlan(patient, saveOf(as), plan?.version);
      },
      onSaved() {
        toast.success(
          t(`plans.saved.${as === "draft" ? "draft" : status === "draft" ? "activated" : "changes"}`),
        );
        onLeave();
      },
    });

  async function discard() {
    if (!(await confirmDiscard())) return;
    draft.discard();
    onLeave();
  }

  function continueAsCopy() {
    if (!plan) return;
    onMovedTo(continueAsDraft(plan, today, content));
    draft.discard();
  }

  const fields = (
    <>
      {status === "ended" && <Notice message={t("errors.plan_ended")} />}
      {overlapped && !saving.isSaving && (
        <Notice message={t("plans.editor.replaces", { name: overlapped.name })} />
      )}
      <NameField name={content.name} edit={draft.edit} error={saving.problems.name} />
      <PlanDates
        startDate={content.startDate}
        endDate={content.endDate}
        edit={draft.edit}
        problems={saving.problems}
        today={today}
        canMoveStart={!plan || canMoveStart(plan, today, logs ?? [])}
      />
    </>
  );

  // A save shows in the plans before the screen has left, and the buttons should not change under the finger.
  const [buttonsFor, setButtonsFor] = useState(status);
  if (buttonsFor !== status && !saving.isSaving) setButtonsFor(status);
  const main = {
    loading: saving.isSaving,
    disabled: !hasRows,
    onPress: () => void save("active"),
    style: styles.main,
  };
  const footer = (
    <Stack row wrap gap="sm">
      {buttonsFor === "draft" && (
        <>
          <Button
            variant="secondary"
            label={t("plans.editor.saveDraft")}
            disabled={saving.isSaving}
            onPress={() => void save("draft")}
          />
          <Button {...main} label={t("plans.editor.activate")} />
        </>
      )}
      {buttonsFor === "active" && (
        <Button
          {...main}
          disabled={!hasRows || (!draft.isDirty && !saving.isSaving)}
          icon="check"
          label={t("plans.editor.saveChanges")}
        />
      )}
      {buttonsFor === "ended" && (
        <Button label={t("plans.actions.continue")} onPress={continueAsCopy} style={styles.main} />
      )}
    </Stack>
  );

  return (
    <>
      <Builder
        // Rows that arrive from a template are shown at once, in place of the picker.
        key={copies}
        {...{ draft, saving, fields, footer, itemId }}
        title={t(isNew ? "plans.new" : "plans.editor.title")}
        facts={[patient.name, draft.isDirty && t("plans.editor.autosaved")]}
        onStartFrom={() => setSheet("start")}
        menu={() => [
          hasRows && { label: t("plans.actions.preview"), icon: "eye", onPress: () => setSheet("preview") },
          { label: t("plans.start.add"), icon: "layers", onPress: () => setSheet("start") },
          hasRows && {
            label: t("plans.actions.saveTemplate"),
            icon: "bookmark",
            onPress: () => setSheet("template"),
          },
          draft.isDirty && {
            label: t("plans.actions.discard"),
            icon: "trash-2",
            danger: true,
            onPress: () => void discard(),
          },
        ]}
      />
      {sheet === "start" && (
        <StartFromSheet
          patient={patient}
          exceptPlanId={planId}
          onClose={closeSheet}
          onChoose={(copy) => {
            if (hasRoomFor(copy.items.length, content.items)) draft.edit((now) => withCopy(now, copy));
            setCopies(copies + 1);
          }}
        />
      )}
      {sheet === "preview" && (
        <PreviewSheet patient={patient} save={saveOf("active")} today={today} onClose={closeSheet} />
      )}
      {sheet === "template" && <SaveTemplateSheet source={content} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 1 } });
