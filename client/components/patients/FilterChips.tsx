import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "@/components/Chip";
import type { Patient } from "@shared/api/patients";
import { filterCounts, patientFilters, type PatientFilter } from "@shared/patients/listView";

interface FilterChipsProps {
  patients: readonly Patient[];
  today: string;
  value: PatientFilter;
  onChange: (filter: PatientFilter) => void;
}

export const FilterChips = memo(function FilterChips({ patients, today, value, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  const counts = useMemo(() => filterCounts(patients, today), [patients, today]);
  return (
    <ChipRow label={t("patients.filter.label")}>
      {patientFilters.map((filter) => (
        <Chip
          key={filter}
          label={t(`patients.filter.${filter}`)}
          count={counts[filter]}
          selected={filter === value}
          onPress={() => onChange(filter === value ? "all" : filter)}
        />
      ))}
    </ChipRow>
  );
});
