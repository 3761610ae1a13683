import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ExerciseSheet } from "@/components/exercises/ExerciseSheet";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { currentDateIn } from "@/hooks/useLocalDate";
import { isStarter } from "@/hooks/useTemplates";
import { newId } from "@/lib/ids";
import type { Patient } from "@shared/api/patients";
import type { Template } from "@shared/api/templates";
import { copyRows } from "@shared/plans/content";

import { ItemRow } from "./ItemRow";
import { startDraft } from "./newPlan";
import { PatientChoice } from "./PatientChoice";

interface TemplateSheetProps {
  template: Template;
  onEdit: () => void;
  onClose: () => void;
}

export function TemplateSheet({ template, onEdit, onClose }: TemplateSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChoosing, setChoosing] = useState(false);
  const [exerciseId, setExerciseId] = useState<string>();
  const { name, items } = template;

  function startFor({ id, timeZone }: Patient) {
    const copy = { name, items: copyRows(items, { notes: true, sides: true }, newId) };
    onClose();
    navigation.navigate("PlanEditor", {
      patientId: id,
      planId: startDraft(id, currentDateIn(timeZone), copy),
    });
  }

  if (isChoosing) {
    return (
      <Sheet fill title={t("plans.addTo.patient", { title: name })} onClose={onClose}>
        <PatientChoice onChoose={startFor} />
      </Sheet>
    );
  }

  const footer = (
    <>
      <Button label={t("plans.templates.use")} onPress={() => setChoosing(true)} />
      <Button
        compact
        variant="secondary"
        label={t(isStarter(template) ? "plans.templates.adapt" : "common.edit")}
        onPress={onEdit}
      />
    </>
  );
  return (
    <Sheet title={name} onClose={onClose} footer={footer}>
      {isStarter(template) && <Notice tone="neutral" message={t("plans.templates.startersHint")} />}
      <Card flush>
        {items.map((item, at) => (
          <ItemRow
            key={item.id}
            item={item}
            divider={at > 0}
            onPress={() => setExerciseId(item.exerciseId)}
          />
        ))}
      </Card>
      {exerciseId && <ExerciseSheet exerciseId={exerciseId} onClose={() => setExerciseId(undefined)} />}
    </Sheet>
  );
}
