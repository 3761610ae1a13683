import { useTranslation } from "react-i18next";

import { ChatThread } from "@/components/chat/ChatThread";
import { IconButton } from "@/components/IconButton";
import { usePatient } from "@/hooks/usePatients";
import type { ScreenProps } from "@/navigation/types";

export default function ChatScreen({ route, navigation }: ScreenProps<"Chat">) {
  const { t } = useTranslation();
  const { patientId } = route.params;
  const patient = usePatient(patientId).data;
  return (
    <ChatThread
      key={patientId}
      patientId={patientId}
      title={patient?.name ?? t("chat.title")}
      facts={patient?.status === "invited" ? t("chat.notJoined") : undefined}
      emptyHint={t("chat.emptyForTherapist")}
      closedNote={patient?.status === "archived" ? t("errors.patient_archived") : undefined}
      actions={
        <IconButton
          icon="user"
          label={t("chat.openPatient")}
          onPress={() => navigation.navigate("PatientDetail", { patientId })}
        />
      }
    />
  );
}
