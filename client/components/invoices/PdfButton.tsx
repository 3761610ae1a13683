import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useAction } from "@/hooks/useAction";
import type { Invoice } from "@shared/api/invoices";

import { openPdf } from "./invoiceActions";

export function PdfButton({ invoice, label }: { invoice: Invoice; label: "sharePdf" | "downloadPdf" }) {
  const { t } = useTranslation();
  const { run, isRunning, problem } = useAction(() => openPdf(invoice));
  const icon = label === "sharePdf" ? "share" : "download";
  return (
    <>
      <Button
        variant="secondary"
        icon={icon}
        label={t(`invoices.${label}`)}
        loading={isRunning}
        onPress={run}
      />
      {problem && <Notice tone="error" message={problem} />}
    </>
  );
}
