import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PracticeForm } from "@/components/account/PracticeForm";
import { QueryState } from "@/components/QueryState";
import { Sheet } from "@/components/Sheet";
import { usePractice } from "@/hooks/useAccount";
import { toast } from "@/lib/overlays";

export function PracticeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const query = usePractice();
  const [isDirty, setDirty] = useState(false);
  function saved() {
    onClose();
    toast.success(t("common.saved"));
  }
  return (
    <Sheet title={t("settings.practice")} dirty={isDirty} onClose={onClose}>
      <QueryState query={query}>
        {(practice) => (
          <PracticeForm
            practice={practice}
            submitLabel={t("common.save")}
            onSaved={saved}
            onDirtyChange={setDirty}
          />
        )}
      </QueryState>
    </Sheet>
  );
}
