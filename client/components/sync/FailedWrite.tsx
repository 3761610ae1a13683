import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Stack } from "@/components/Stack";
import { discardWrite, retryWrite } from "@/hooks/useSync";
import { errorCodeText } from "@/lib/errorText";
import type { Write } from "@/lib/outbox";
import { confirm } from "@/lib/overlays";

interface FailedWriteProps {
  failed: Write;
  /** What Discard removes, if that is a write which waits for the failed one. */
  own?: Write;
}

export function FailedWrite({ failed, own = failed }: FailedWriteProps) {
  const { t } = useTranslation();

  async function discard() {
    const question = { title: t("sync.discard.title"), message: t("sync.discard.message") };
    if (await confirm({ ...question, confirmLabel: t("common.discard"), danger: true })) {
      await discardWrite(own.id);
    }
  }

  return (
    <Notice
      tone="error"
      message={t("sync.notSent", { reason: errorCodeText(failed.error?.code ?? "unknown") })}
    >
      <Stack row wrap gap="sm">
        <Button
          compact
          variant="secondary"
          label={t("sync.retry")}
          onPress={() => void retryWrite(failed.id)}
        />
        <Button compact variant="danger" label={t("common.discard")} onPress={() => void discard()} />
      </Stack>
    </Notice>
  );
}
