import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useMe } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { currentDateIn } from "@/hooks/useLocalDate";
import { fetchMyData } from "@/hooks/usePrivacy";
import { mediaUrl } from "@/lib/media";
import { saveFile } from "@/lib/saveFile";

/** Whole addresses, so that each link in the file can be opened as it stands. */
const withLinks = (key: string, value: unknown) =>
  (key === "mediaPath" || key === "pdfPath") && typeof value === "string" ? mediaUrl(value) : value;

async function saveMyData() {
  const content = JSON.stringify(await fetchMyData(), withLinks, 1);
  await saveFile({ name: `physio-export-${currentDateIn()}.json`, mimeType: "application/json", content });
}

export function ExportButton({ variant }: { variant?: "secondary" }) {
  const { t } = useTranslation();
  const { run, isRunning, problem } = useAction(saveMyData);
  return (
    <>
      <Button
        variant={variant}
        icon="download"
        label={t("settings.export.action")}
        loading={isRunning}
        onPress={run}
      />
      {problem && <Notice tone="error" message={problem} />}
    </>
  );
}

export function ExportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const role = useMe()?.role ?? "patient";
  return (
    <Sheet title={t("settings.export.title")} onClose={onClose} footer={<ExportButton />}>
      <Text>{t(`settings.export.${role}`)}</Text>
      <Text color="secondary">{t("settings.export.links")}</Text>
    </Sheet>
  );
}
