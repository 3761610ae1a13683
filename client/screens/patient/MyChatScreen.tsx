import { useTranslation } from "react-i18next";

import { ChatThread } from "@/components/chat/ChatThread";
import { useMe } from "@/hooks/useAccount";

export default function MyChatScreen() {
  const { t } = useTranslation();
  const me = useMe();
  if (!me?.patient || !me.practice) return null;
  return (
    <ChatThread
      key={me.patient.id}
      patientId={me.patient.id}
      title={me.practice.therapistName}
      facts={me.practice.name}
      emptyHint={t("chat.emptyForPatient")}
    />
  );
}
