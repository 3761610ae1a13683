import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { List } from "@/components/List";
import { ListCard } from "@/components/ListCard";
import { identityOf } from "@/components/patients/patientFacts";
import { QueryState } from "@/components/QueryState";
import { SearchField } from "@/components/SearchField";
import { space } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useIsWide } from "@/hooks/useIsWide";
import { usePatients } from "@/hooks/usePatients";
import { usePatientSearch } from "@/hooks/usePatientSearch";
import type { Patient } from "@shared/api/patients";

/** A searchable list of patients that fills a sheet. */
export function PatientChoice({
  withArchived,
  onChoose,
}: {
  withArchived?: boolean;
  onChoose: (patient: Patient) => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const patients = usePatients();
  const [text, setText] = useState("");
  const query = useDeferredValue(text);
  const offered = useMemo(
    () => patients.data?.filter(({ status }) => withArchived || status !== "archived") ?? [],
    [patients.data, withArchived],
  );
  const found = usePatientSearch(offered, query);

  return (
    <>
      <SearchField
        label={t("plans.searchPatients")}
        autoFocus={isWide}
        value={text}
        onChangeText={setText}
        style={styles.search}
      />
      <QueryState query={patients}>
        {() => (
          <List
            data={found}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <ListCard title={item.name} facts={[identityOf(item, format)]} onPress={() => onChoose(item)} />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="users"
                title={t("plans.noPatient")}
                message={text ? t("plans.tryOtherWords") : undefined}
              />
            }
          />
        )}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: space.lg, marginTop: space.md } });
