import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { radius, space } from "@/constants/theme";
import { useMe } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { renewInvite } from "@/hooks/usePatients";
import { useSyncState } from "@/hooks/useSync";
import { confirm, toast } from "@/lib/overlays";
import { printHtml } from "@/lib/print";
import { shareText } from "@/lib/shareText";
import type { Patient } from "@shared/api/patients";
import { inviteSheetHtml } from "@shared/print/inviteSheet";

import { showError } from "./patientActions";
import { codeExpiryOf, hasLiveCode, inviteLinkOf } from "./patientFacts";
import { usePracticeCalendar } from "./usePracticeCalendar";

function LiveInvite({ patient, code }: { patient: Patient; code: string }) {
  const { t } = useTranslation();
  const practice = useMe()?.practice?.name ?? "";
  const date = codeExpiryOf(patient, usePracticeCalendar(), "long");
  const link = inviteLinkOf(code);
  const validity = t("patients.invite.validUntil", { date });

  async function share() {
    const outcome = await shareText(t("patients.invite.message", { practice, link, code, date }));
    if (outcome === "copied") toast.success(t("patients.invite.copied"));
  }

  function print() {
    const title = t("patients.invite.sheetTitle", { practice });
    const steps = [t("patients.invite.step1"), t("patients.invite.step2"), t("patients.invite.step3")];
    return printHtml({
      name: t("patients.invite.fileName"),
      html: inviteSheetHtml({ title, name: patient.name, steps, link, code, validity }),
    });
  }

  return (
    <>
      <Stack gap="xs" style={styles.centred}>
        <View role="img" accessible aria-label={t("patients.invite.qr")} style={styles.qr}>
          <QRCode value={link} size={192} quietZone={space.xl} />
        </View>
        <Text variant="title" selectable testID="invite-code" style={styles.code}>
          {code}
        </Text>
        <Text variant="row">{validity}</Text>
        <Text variant="detail" color="secondary" center selectable>
          {link}
        </Text>
      </Stack>
      <Stack gap="sm">
        <Button
          icon="share"
          label={t("patients.invite.share")}
          onPress={() => void share().catch(showError)}
        />
        <Button
          variant="secondary"
          icon="printer"
          label={t("patients.invite.print")}
          onPress={() => void print().catch(showError)}
        />
      </Stack>
    </>
  );
}

export function InviteSheet({ patient, onClose }: { patient: Patient; onClose: () => void }) {
  const { t } = useTranslation();
  const code = hasLiveCode(patient) ? patient.inviteCode : null;
  const isUnsent = useSyncState(patient.id).state !== "synced" && !code;
  const renewing = useAction(async () => {
    const confirmLabel = t("patients.invite.renew");
    if (
      !code ||
      (await confirm({
        title: t("patients.invite.renewTitle"),
        message: t("patients.invite.renewMessage", { code }),
        confirmLabel,
      }))
    ) {
      await renewInvite(patient.id);
    }
  });

  return (
    <Sheet title={t("patients.invite.of", { name: patient.name })} onClose={onClose}>
      {patient.userId ? (
        <Notice
          tone="success"
          icon="check-circle"
          message={t("patients.joinedAs", { email: patient.accountEmail })}
        />
      ) : isUnsent ? (
        <Notice icon="clock" message={t("patients.invite.waiting")} />
      ) : (
        <>
          {code ? (
            <LiveInvite patient={patient} code={code} />
          ) : (
            <Text variant="row">
              {t(patient.inviteCode ? "patients.invite.expired" : "patients.invite.none")}
            </Text>
          )}
          {renewing.problem && <Notice tone="error" message={renewing.problem} />}
          <Button
            compact={Boolean(code)}
            variant={code ? "plain" : "primary"}
            icon="refresh-cw"
            label={t("patients.invite.renew")}
            loading={renewing.isRunning}
            onPress={renewing.run}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center" },
  qr: { borderRadius: radius.card, overflow: "hidden" },
  code: { letterSpacing: 4 },
});
