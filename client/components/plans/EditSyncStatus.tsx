import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Stack } from "@/components/Stack";
import { SyncStatus } from "@/components/sync/SyncStatus";
import { isRefusedEdit } from "@/hooks/usePlanDrafts";
import { useSyncState } from "@/hooks/useSync";
import { errorCodeText } from "@/lib/errorText";

/** Like `SyncStatus`, but a refused edit leads back into the editor, since sending it again cannot help. */
export function EditSyncStatus({
  recordId,
  onEdit,
  children,
}: {
  recordId: string;
  onEdit: () => void;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const { write } = useSyncState(recordId);
  if (!isRefusedEdit(write)) return <SyncStatus recordId={recordId}>{children}</SyncStatus>;
  return (
    <Stack gap="xs">
      {children}
      <Notice
        tone="error"
        message={t("sync.notSent", { reason: errorCodeText(write?.error?.code ?? "unknown") })}
      >
        <Button compact variant="secondary" label={t("plans.conflict.review")} onPress={onEdit} />
      </Notice>
    </Stack>
  );
}
