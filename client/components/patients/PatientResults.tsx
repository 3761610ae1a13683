import type { FlashListRef } from "@shopify/flash-list";
import { memo, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/EmptyState";
import { List } from "@/components/List";
import type { MenuItems } from "@/lib/overlays";
import type { Patient } from "@shared/api/patients";

import type { Calendar } from "./patientFacts";
import { PatientRow } from "./PatientRow";

interface PatientResultsProps {
  patients: readonly Patient[];
  /** Names the search, filter and order. When it changes, the list starts from the top. */
  view: string;
  calendar: Calendar;
  selectedId: string | undefined;
  onOpen: (patient: Patient) => void;
  menuOf: (patient: Patient) => MenuItems;
  onShowAll: () => void;
  onRefresh: () => Promise<unknown>;
}

// Keyed by position, a new result changes the rows' text in place instead of moving and measuring them.
const keyOf = (_: Patient, index: number) => String(index);

export const PatientResults = memo(function PatientResults(props: PatientResultsProps) {
  const { patients, view, selectedId, onShowAll, onRefresh, ...row } = props;
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Patient>>(null);
  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset())
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [view]);

  return (
    <List
      ref={list}
      data={patients}
      keyExtractor={keyOf}
      onRefresh={onRefresh}
      renderItem={({ item }) => <PatientRow patient={item} selected={item.id === selectedId} {...row} />}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          tone="neutral"
          title={t("patients.noMatch.title")}
          message={t("patients.noMatch.message")}
          action={{ label: t("patients.noMatch.action"), variant: "secondary", onPress: onShowAll }}
        />
      }
    />
  );
});
