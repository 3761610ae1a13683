import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { useMe, usePractice } from "@/hooks/useAccount";
import { useFormat } from "@/hooks/useFormat";
import { showMenu, toast } from "@/lib/overlays";
import { printHtml } from "@/lib/print";
import { progressReportHtml } from "@shared/print/progressReport";

import { reportContent, type ReportInput } from "./reportContent";

export function ReportButton(input: Pick<ReportInput, "record" | "period" | "changeDates">) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = useMe()?.practice?.name ?? "";
  const address = usePractice().data?.address ?? "";

  function print(withDiagnosis: boolean) {
    const report = reportContent({ ...input, practice: { name, address }, withDiagnosis }, t, format);
    printHtml({ html: progressReportHtml(report), name: `${report.title} ${input.period.to}` }).catch(() =>
      toast.error(t("progress.report.failed")),
    );
  }

  const choose = () =>
    showMenu({
      title: t("progress.report.title"),
      items: [
        { label: t("progress.report.forPatient"), icon: "user", onPress: () => print(false) },
        {
          label: t("progress.report.forDoctor"),
          hint: t("progress.report.forDoctorHint"),
          icon: "file-text",
          onPress: () => print(true),
        },
      ],
    });

  return <Button variant="secondary" icon="printer" label={t("progress.report.action")} onPress={choose} />;
}
