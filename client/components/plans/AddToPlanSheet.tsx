import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ListCard } from "@/components/ListCard";
import { QueryState } from "@/components/QueryState";
import { Sheet } from "@/components/Sheet";
import { useExercises } from "@/hooks/useExercises";
import { editDraft, useDrafts } from "@/hooks/usePlanDrafts";
import { useLastDoses, usePlans } from "@/hooks/usePlans";
import { newId } from "@/lib/ids";
import type { Exercise } from "@shared/api/exercises";
import type { Patient } from "@shared/api/patients";
import { contentOf, newRow } from "@shared/plans/content";

import { hasRoomFor } from "./editor/useRowActions";
import { blankPlan } from "./newPlan";
import { PatientChoice } from "./PatientChoice";
import { sizeFacts } from "./planFacts";

/** Asks for the patient and the plan, then opens the editor on the new row. Nothing is sent until that saves. */
export function AddToPlanSheet({ exerciseId, onClose }: { exerciseId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const exercise = useExercises().byId.get(exerciseId);
  const [patient, setPatient] = useState<Patient>();
  if (!exercise) return null;
  return (
    <Sheet
      fill={!patient}
      title={
        patient
          ? t("plans.addTo.plan", { name: patient.name })
          : t("plans.addTo.patient", { title: exercise.title })
      }
      onClose={onClose}
    >
      {patient ? <Targets {...{ exercise, patient, onClose }} /> : <PatientChoice onChoose={setPatient} />}
    </Sheet>
  );
}

function Targets({
  exercise,
  patient,
  onClose,
}: {
  exercise: Exercise;
  patient: Patient;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plans = usePlans(patient);
  const drafts = useDrafts(patient.id);
  const lastDose = useLastDoses().data?.find(({ exerciseId }) => exerciseId === exercise.id);

  function addTo(id: string) {
    const plan = plans.data?.find((other) => other.id === id);
    const saved = plan && contentOf(plan);
    let itemId = newId();
    editDraft({ id, patientId: patient.id, base: saved ?? blankPlan(plans.today) }, saved, (content) => {
      const { items } = content;
      const present = items.find(({ exerciseId }) => exerciseId === exercise.id);
      if (present) itemId = present.id;
      return present || !hasRoomFor(1, items)
        ? content
        : { ...content, items: [...items, newRow(exercise, lastDose, items, itemId)] };
    });
    onClose();
    navigation.navigate("PlanEditor", { patientId: patient.id, planId: id, itemId });
  }

  return (
    <QueryState query={plans}>
      {(all) => {
        const unsaved = drafts.filter((draft) => !all.some(({ id }) => id === draft.id));
        const targets = [
          ...all.filter(({ status }) => status !== "ended"),
          ...unsaved.map(({ id, content }) => ({ id, ...content, status: "unfinished" as const })),
        ];
        return (
          <>
            {targets.map(({ id, name, status, items }) => (
              <ListCard
                key={id}
                title={name}
                facts={[
                  t(`plans.status.${status}`),
                  ...sizeFacts(items, t),
                  items.some((item) => item.exerciseId === exercise.id) && t("plans.addTo.present"),
                ]}
                onPress={() => addTo(id)}
              />
            ))}
            <Button variant="dashed" icon="plus" label={t("plans.new")} onPress={() => addTo(newId())} />
          </>
        );
      }}
    </QueryState>
  );
}
