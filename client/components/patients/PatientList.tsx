import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { QueryState } from "@/components/QueryState";
import { Screen } from "@/components/Screen";
import { usePatients } from "@/hooks/usePatients";
import { usePatientSearch } from "@/hooks/usePatientSearch";
import { navigationRef } from "@/navigation/navigationRef";
import type { Patient } from "@shared/api/patients";
import { passesFilter, sortPatients, type PatientFilter } from "@shared/patients/listView";
import { searchPatients } from "@shared/patients/search";

import { FilterChips } from "./FilterChips";
import { ListActions, usePatientSort } from "./ListActions";
import { PatientResults } from "./PatientResults";
import { PatientSearchField } from "./PatientSearchField";
import { usePatientActions } from "./usePatientActions";
import { usePracticeCalendar } from "./usePracticeCalendar";

interface PatientListProps {
  filter: PatientFilter;
  onFilterChange: (filter: PatientFilter) => void;
  selectedId?: string;
  onOpen: (patient: Patient) => void;
  onDeleted: (patientId: string) => void;
}

const addPatient = () => navigationRef.navigate("PatientForm");

export function PatientList({ filter, onFilterChange, selectedId, onOpen, onDeleted }: PatientListProps) {
  const { t } = useTranslation();
  const query = usePatients();
  const calendar = usePracticeCalendar();
  const { sort } = usePatientSort();
  const { menuOf, sheets } = usePatientActions(onDeleted);
  const [searched, setSearched] = useState("");
  const [clearings, setClearings] = useState(0);

  const { today, format } = calendar;
  const all = useMemo(
    () => sortPatients(query.data ?? [], sort, format.language),
    [query.data, sort, format],
  );
  const filtered = useMemo(
    () => all.filter((patient) => passesFilter(patient, filter, today)),
    [all, filter, today],
  );
  // Someone who comes back after a year should be found, not added again.
  const withArchived = useMemo(
    () => (filter === "all" ? [...filtered, ...all.filter(({ status }) => status === "archived")] : filtered),
    [all, filtered, filter],
  );
  const found = usePatientSearch(withArchived, searched);
  const shown = searched.trim() ? found : filtered;

  const showAll = useCallback(() => {
    setSearched("");
    setClearings((count) => count + 1);
    onFilterChange("all");
  }, [onFilterChange]);

  function openBestMatch(text: string) {
    const [best] = text.trim() ? searchPatients(withArchived, text) : [];
    if (best) onOpen(best);
  }

  const hasPatients = all.length > 0;
  return (
    <Screen
      title={t("patients.title")}
      facts={
        hasPatients
          ? [
              t("patients.count", { count: shown.length }),
              filter !== "all" && t(`patients.filter.${filter}`),
              t(`patients.sortedBy.${searched.trim() ? "match" : sort}`),
            ]
          : undefined
      }
      scroll={!hasPatients}
      add={hasPatients ? { label: t("patients.add"), onPress: addPatient } : undefined}
      actions={<ListActions all={all} shown={shown} />}
      toolbar={
        hasPatients && (
          <>
            <PatientSearchField key={clearings} onSearch={setSearched} onSubmit={openBestMatch} />
            <FilterChips patients={all} today={today} value={filter} onChange={onFilterChange} />
          </>
        )
      }
    >
      <QueryState query={query}>
        {() =>
          hasPatients ? (
            <PatientResults
              patients={shown}
              view={`${filter} ${sort} ${searched}`}
              onShowAll={showAll}
              onRefresh={query.refetch}
              {...{ calendar, selectedId, onOpen, menuOf }}
            />
          ) : (
            <EmptyState
              icon="users"
              title={t("patients.empty.title")}
              message={t("patients.empty.message")}
              action={{ label: t("patients.add"), icon: "plus", onPress: addPatient }}
            >
              <Button
                variant="secondary"
                icon="upload"
                label={t("patients.import.title")}
                onPress={() => navigationRef.navigate("PatientImport")}
              />
            </EmptyState>
          )
        }
      </QueryState>
      {sheets}
    </Screen>
  );
}
