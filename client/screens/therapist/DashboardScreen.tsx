import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { EndingPlansList, LowAdherenceList, RecentCommentsList } from "@/components/dashboard/PatientLists";
import { Tiles } from "@/components/dashboard/Tiles";
import { TodaysAppointments } from "@/components/dashboard/TodaysAppointments";
import { EmptyState } from "@/components/EmptyState";
import { QueryState } from "@/components/QueryState";
import { Screen } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { useMe } from "@/hooks/useAccount";
import { useFormat } from "@/hooks/useFormat";
import { useIsWide } from "@/hooks/useIsWide";
import { useLocalDate } from "@/hooks/useLocalDate";
import { usePatients } from "@/hooks/usePatients";
import { invalidateRoutes } from "@/lib/queries";
import type { ScreenProps } from "@/navigation/types";
import { lowAdherenceFirst } from "@shared/adherence/summary";
import type { Patient } from "@shared/api/patients";

const refresh = () =>
  invalidateRoutes([
    "GET /patients",
    "GET /recent-comments",
    "GET /appointments",
    "GET /videos",
    "GET /chats",
  ]);

export default function DashboardScreen({ navigation }: ScreenProps<"Dashboard">) {
  const { t } = useTranslation();
  const format = useFormat();
  const practice = useMe()?.practice;
  const today = useLocalDate(practice?.timeZone);
  const patients = usePatients();

  return (
    <Screen
      title={t("common.nav.Dashboard")}
      facts={[format.date(today, "full"), practice?.name]}
      width="full"
      onRefresh={refresh}
    >
      <QueryState query={patients}>
        {(all) =>
          all.length > 0 ? (
            <Overview all={all} today={today} />
          ) : (
            <EmptyState
              icon="users"
              title={t("dashboard.empty.title")}
              message={t("dashboard.empty.message")}
              action={{
                label: t("dashboard.empty.add"),
                icon: "plus",
                onPress: () => navigation.navigate("PatientForm"),
              }}
            >
              <Button
                variant="plain"
                label={t("dashboard.empty.import")}
                onPress={() => navigation.navigate("PatientImport")}
              />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}

function Overview({ all, today }: { all: Patient[]; today: string }) {
  const isWide = useIsWide();
  const { patients, patientsById, low } = useMemo(() => {
    const patients = all.filter((patient) => patient.status !== "archived");
    return {
      patients,
      patientsById: new Map(patients.map((patient) => [patient.id, patient])),
      low: lowAdherenceFirst(patients),
    };
  }, [all]);

  return (
    <>
      <Tiles today={today} lowCount={low.length} />
      <Stack style={isWide && styles.columns}>
        <Stack grow={isWide}>
          <TodaysAppointments patientsById={patientsById} />
          <LowAdherenceList patients={low} />
        </Stack>
        <Stack grow={isWide}>
          <RecentCommentsList patientsById={patientsById} today={today} />
          <EndingPlansList patients={patients} today={today} />
        </Stack>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: "row" } });
