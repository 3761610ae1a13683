import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { List } from "@/components/List";
import { ListCard } from "@/components/ListCard";
import { QueryState } from "@/components/QueryState";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { space } from "@/constants/theme";
import { useExerciseTitles } from "@/hooks/useExercises";
import { useFormat } from "@/hooks/useFormat";
import { usePlans } from "@/hooks/usePlans";
import { useTemplates } from "@/hooks/useTemplates";
import { newId } from "@/lib/ids";
import type { Patient } from "@shared/api/patients";
import type { Plan } from "@shared/api/plans";
import { copyRows } from "@shared/plans/content";

import type { Copy } from "./newPlan";
import { PatientChoice } from "./PatientChoice";
import { periodText } from "./planFacts";
import { TemplateList } from "./TemplateList";

const sources = ["templates", "own", "other"] as const;
const everything = { notes: true, sides: true };

interface StartFromSheetProps {
  patient: Patient;
  exceptPlanId?: string;
  onChoose: (copy: Copy) => void;
  onClose: () => void;
}

export function StartFromSheet({ patient, exceptPlanId, onChoose, onClose }: StartFromSheetProps) {
  const { t } = useTranslation();
  const templates = useTemplates();
  const [source, setSource] = useState<(typeof sources)[number]>("templates");
  const [other, setOther] = useState<Patient>();

  function choose(copy: Copy) {
    onClose();
    onChoose(copy);
  }

  // Another patient's plan may carry their name, so that stays behind with their notes.
  const copyPlan = ({ patientId, name, items }: Plan) =>
    choose(
      patientId === patient.id
        ? { name, items: copyRows(items, everything, newId) }
        : { items: copyRows(items, { notes: false, sides: false }, newId) },
    );

  return (
    <Sheet fill title={t("plans.start.title")} onClose={onClose}>
      <View style={styles.gutter}>
        <SegmentedControl
          label={t("plans.start.title")}
          options={sources.map((value) => ({ value, label: t(`plans.start.source.${value}`) }))}
          value={source}
          onChange={setSource}
        />
      </View>
      {source === "templates" && (
        <QueryState query={templates}>
          {(all) => (
            <TemplateList
              templates={all}
              onPress={({ name, items }) => choose({ name, items: copyRows(items, everything, newId) })}
            />
          )}
        </QueryState>
      )}
      {source === "own" && <PlanChoice patient={patient} exceptPlanId={exceptPlanId} onChoose={copyPlan} />}
      {source === "other" && !other && <PatientChoice withArchived onChoose={setOther} />}
      {source === "other" && other && (
        <>
          <View style={[styles.gutter, styles.chosen]}>
            <Button
              compact
              variant="plain"
              icon="arrow-left"
              label={other.name}
              onPress={() => setOther(undefined)}
            />
            <Text variant="detail" color="secondary">
              {t("plans.start.otherHint")}
            </Text>
          </View>
          <PlanChoice patient={other} exceptPlanId={exceptPlanId} onChoose={copyPlan} />
        </>
      )}
    </Sheet>
  );
}

function PlanChoice({
  patient,
  exceptPlanId,
  onChoose,
}: {
  patient: Patient;
  exceptPlanId?: string;
  onChoose: (plan: Plan) => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const titleOf = useExerciseTitles();
  const plans = usePlans(patient);
  return (
    <QueryState query={plans}>
      {(all) => (
        <List
          data={all.filter(({ id, items }) => id !== exceptPlanId && items.length > 0)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ListCard
              title={item.name}
              facts={[t(`plans.status.${item.status}`), periodText(item, plans.today, t, format)]}
              onPress={() => onChoose(item)}
            >
              <Text variant="detail" numberOfLines={2}>
                {item.items.map(({ exerciseId }) => titleOf(exerciseId)).join(", ")}
              </Text>
            </ListCard>
          )}
          ListEmptyComponent={
            <EmptyState
              icon="clipboard"
              title={t("plans.start.noPlan")}
              message={plans.isUnknown ? t("plans.notOnDevice") : undefined}
            />
          }
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: space.lg },
  chosen: { alignItems: "flex-start", paddingTop: space.sm },
});
