import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/Icon";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useSyncState } from "@/hooks/useSync";
import { useIsOnline } from "@/lib/connectivity";

import { FailedWrite } from "./FailedWrite";

const usualSendMs = 1000;

/** Online, it appears only when sending takes long, so that a row does not jump at every tap. */
function Waiting() {
  const { t } = useTranslation();
  const online = useIsOnline();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), usualSendMs);
    return () => clearTimeout(timer);
  }, []);
  if (online && !isSlow) return null;
  return (
    <Stack row gap="xs">
      <Icon name="clock" size={14} color="secondary" />
      <Text variant="detail" color="secondary">
        {t("sync.waiting")}
      </Text>
    </Stack>
  );
}

/** Wraps a record's row, and says below it when a change to the record is unsent or was refused. */
export function SyncStatus({ recordId, children }: { recordId: string | undefined; children?: ReactNode }) {
  const { state, write, failed } = useSyncState(recordId);
  const note = failed ? <FailedWrite failed={failed} own={write} /> : state === "waiting" && <Waiting />;
  if (!children) return note || null;
  return (
    <Stack gap="xs">
      {children}
      {note}
    </Stack>
  );
}
