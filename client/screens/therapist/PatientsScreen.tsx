import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { PatientDetail } from "@/components/patients/PatientDetail";
import { PatientList } from "@/components/patients/PatientList";
import { useIsWide } from "@/hooks/useIsWide";
import { usePatients } from "@/hooks/usePatients";
import { makeStyles } from "@/hooks/useTheme";
import type { ScreenProps } from "@/navigation/types";
import type { Patient } from "@shared/api/patients";
import { patientFilters, type PatientFilter } from "@shared/patients/listView";

export default function PatientsScreen({ route, navigation }: ScreenProps<"Patients">) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasPatients = Boolean(usePatients().data?.length);
  const hasPane = useIsWide() && hasPatients;
  const { patientId, tab } = route.params ?? {};
  const filter = patientFilters.find((known) => known === route.params?.filter) ?? "all";

  const setFilter = useCallback(
    (chosen: PatientFilter) => navigation.setParams({ filter: chosen === "all" ? undefined : chosen }),
    [navigation],
  );
  const open = useCallback(
    ({ id }: Patient) =>
      hasPane
        ? navigation.setParams({ patientId: id })
        : navigation.navigate("PatientDetail", { patientId: id }),
    [navigation, hasPane],
  );
  const deselect = (deletedId: string) =>
    deletedId === patientId && navigation.setParams({ patientId: undefined });

  return (
    <View style={styles.panes}>
      <View style={hasPane ? styles.list : styles.fill}>
        <PatientList
          filter={filter}
          onFilterChange={setFilter}
          selectedId={hasPane ? patientId : undefined}
          onOpen={open}
          onDeleted={deselect}
        />
      </View>
      {hasPane && (
        <View style={styles.fill}>
          {patientId ? (
            <PatientDetail
              key={patientId}
              patientId={patientId}
              tab={tab}
              onTabChange={(tab) => navigation.setParams({ tab })}
              onDeleted={deselect}
            />
          ) : (
            <EmptyState
              icon="user"
              title={t("patients.choose.title")}
              message={t("patients.choose.message")}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: "row", backgroundColor: colors.page },
  fill: { flex: 1 },
  list: { width: "42%", minWidth: 320, maxWidth: 480, borderRightWidth: 1, borderRightColor: colors.divider },
}));
