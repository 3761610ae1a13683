import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PrivacyNotice } from "@/components/account/PrivacyNotice";
import { SignOutButton } from "@/components/account/SignOutButton";
import { Card } from "@/components/Card";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { SectionTitle } from "@/components/SectionTitle";
import { DeletionSheet } from "@/components/settings/DeletionSheet";
import { DisplaySettings } from "@/components/settings/DisplaySettings";
import { ExportSheet } from "@/components/settings/ExportSheet";
import { NextNumberSheet, useNextNumber } from "@/components/settings/NextNumberSheet";
import { NotificationSettings } from "@/components/settings/NotificationSettings";
import { PasswordSheet } from "@/components/settings/PasswordSheet";
import { PracticeSheet } from "@/components/settings/PracticeSheet";
import { ProfileSheet } from "@/components/settings/ProfileSheet";
import { useMe } from "@/hooks/useAccount";
import type { ScreenProps } from "@/navigation/types";

const sheets = {
  profile: ProfileSheet,
  password: PasswordSheet,
  practice: PracticeSheet,
  number: NextNumberSheet,
  privacy: (props: { onClose: () => void }) => <PrivacyNotice visible {...props} />,
  export: ExportSheet,
  deletion: DeletionSheet,
};

export default function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { t } = useTranslation();
  const me = useMe();
  const nextNumber = useNextNumber();
  const [open, setOpen] = useState<keyof typeof sheets>();
  if (!me) return null;
  const isReady = me.state === "ready";
  const OpenSheet = open && sheets[open];

  return (
    <Screen title={t("common.nav.Settings")} width="form">
      <SectionTitle caps title={t("settings.account")} />
      <Card flush>
        <Row
          icon="user"
          title={t("settings.profile")}
          facts={[me.displayName, me.email]}
          onPress={() => setOpen("profile")}
        />
        <Row divider icon="lock" title={t("settings.password.title")} onPress={() => setOpen("password")} />
      </Card>
      {isReady && me.role === "therapist" && (
        <Card flush>
          <Row
            icon="briefcase"
            title={t("settings.practice")}
            facts={me.practice?.name}
            onPress={() => setOpen("practice")}
          />
          <Row
            divider
            icon="hash"
            title={t("settings.number.title")}
            facts={nextNumber}
            onPress={() => setOpen("number")}
          />
        </Card>
      )}

      <SectionTitle caps title={t("settings.display")} />
      <DisplaySettings />

      {isReady && <SectionTitle caps title={t("settings.notifications.title")} />}
      {isReady && <NotificationSettings me={me} />}
      {isReady && me.role === "patient" && (
        <Card flush>
          <Row
            icon="bell"
            title={t("common.nav.Reminders")}
            facts={t("common.navHint.Reminders")}
            onPress={() => navigation.navigate("Reminders")}
          />
        </Card>
      )}

      <SectionTitle caps title={t("settings.data")} />
      <Card flush>
        <Row icon="shield" title={t("settings.privacy")} onPress={() => setOpen("privacy")} />
        <Row divider icon="download" title={t("settings.export.title")} onPress={() => setOpen("export")} />
        <Row
          divider
          icon="trash-2"
          tone="error"
          title={t("settings.deletion.title")}
          onPress={() => setOpen("deletion")}
        />
      </Card>
      <SignOutButton />
      {OpenSheet && <OpenSheet onClose={() => setOpen(undefined)} />}
    </Screen>
  );
}
