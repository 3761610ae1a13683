import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ListCard";
import { Stack } from "@/components/Stack";
import { Tag } from "@/components/Tag";
import { useFormat } from "@/hooks/useFormat";
import type { Patient } from "@shared/api/patients";
import type { Plan } from "@shared/api/plans";

import { EditSyncStatus } from "./EditSyncStatus";
import { periodText, sizeFacts } from "./planFacts";
import { StatusTag } from "./StatusTag";
import { ThumbStrip } from "./ThumbStrip";
import { usePlanActions } from "./usePlanActions";

interface PlanCardProps {
  patient: Patient;
  plan: Plan;
  today: string;
  hasUnsavedEdits: boolean;
}

export function PlanCard({ patient, plan, today, hasUnsavedEdits }: PlanCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const actions = usePlanActions(patient, plan, today);
  const edit = () => actions.openEditor(plan.id);
  const open = () => navigation.navigate("PlanDetail", { patientId: patient.id, planId: plan.id });
  const opensEditor = patient.status !== "archived" && (hasUnsavedEdits || plan.status === "draft");

  return (
    <EditSyncStatus recordId={plan.id} onEdit={edit}>
      <ListCard
        testID="plan-card"
        title={plan.name}
        facts={[periodText(plan, today, t, format), ...sizeFacts(plan.items, t)]}
        edge={plan.status === "active" ? "accent" : "divider"}
        onPress={opensEditor ? edit : open}
        menu={() => [
          opensEditor ? { label: t("plans.actions.open"), icon: "file-text", onPress: open } : actions.edit,
          actions.handout,
          actions.continue,
          actions.end,
          actions.remove,
        ]}
      >
        <Stack row wrap gap="xs">
          <StatusTag plan={plan} today={today} />
          {hasUnsavedEdits && <Tag tone="accent" icon="edit-2" label={t("plans.status.unsaved")} />}
        </Stack>
        {plan.status !== "ended" && <ThumbStrip items={plan.items} />}
      </ListCard>
    </EditSyncStatus>
  );
}
