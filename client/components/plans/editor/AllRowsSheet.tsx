import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Sheet } from "@/components/Sheet";
import { useExercises } from "@/hooks/useExercises";
import type { Dose } from "@shared/api/plans";
import { commonValue, type PlanRow } from "@shared/plans/content";

import { FrequencyFields, SideField } from "./DoseFields";
import type { RowActions } from "./useRowActions";

export function AllRowsSheet({
  rows,
  actions,
  onClose,
}: {
  rows: PlanRow[];
  actions: RowActions;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { byId } = useExercises();
  const hasSide = (row: PlanRow) => row.side !== null || Boolean(byId.get(row.exerciseId)?.oneSided);
  const sided = rows.filter(hasSide);
  const common = <Key extends keyof Dose>(key: Key, among = rows) =>
    commonValue(among.map((row) => row[key]));
  const change = (dose: Partial<Dose>, applies = (_row: PlanRow) => true) =>
    actions.editRows((all) => all.map((row) => (applies(row) ? { ...row, ...dose } : row)));

  return (
    <Sheet
      title={t("plans.editor.allTitle")}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      {sided.length > 0 && (
        <SideField
          dose={{ side: common("side", sided) }}
          hint={t("plans.editor.sideHint", { count: sided.length })}
          onChange={(dose) => change(dose, hasSide)}
        />
      )}
      <FrequencyFields
        dose={{ perWeek: common("perWeek"), weekdays: common("weekdays") }}
        onChange={change}
      />
      <Field label={t("plans.dose.timesPerDay")}>
        <SegmentedControl
          label={t("plans.dose.timesPerDay")}
          options={[1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }))}
          value={common("timesPerDay")}
          onChange={(timesPerDay) => change({ timesPerDay })}
        />
      </Field>
    </Sheet>
  );
}
