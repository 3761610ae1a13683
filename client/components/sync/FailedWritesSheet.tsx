import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useFailedWrites, useUnreadableCount } from "@/hooks/useSync";
import type { Write } from "@/lib/outbox";

import { FailedWrite } from "./FailedWrite";

function nameOf({ label, body }: Write) {
  const { name, title, text } = (body ?? {}) as Record<string, unknown>;
  return [label, name, title, text].find((value) => typeof value === "string");
}

export function FailedWritesSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const failed = useFailedWrites();
  const unreadable = useUnreadableCount();
  const resources: Record<string, string> = t("sync.resources", { returnObjects: true });
  const kindOf = ({ route }: Write) => resources[route.split("/")[1] ?? ""] ?? t("sync.change");

  return (
    <Sheet title={t("sync.failedTitle")} onClose={onClose}>
      {failed.map((write) => (
        <Stack key={write.id} gap="xs">
          <Text variant="label" numberOfLines={3}>
            {[kindOf(write), nameOf(write)].filter(Boolean).join(" · ")}
          </Text>
          <FailedWrite failed={write} />
        </Stack>
      ))}
      {unreadable > 0 && <Notice message={t("sync.unreadable", { count: unreadable })} />}
      {failed.length + unreadable === 0 && <Text color="secondary">{t("sync.nothingFailed")}</Text>}
    </Sheet>
  );
}
