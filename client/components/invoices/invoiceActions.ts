import { showError } from "@/components/patients/patientActions";
import { deleteInvoice, keepInvoicePdf, settleInvoice } from "@/hooks/useInvoices";
import { currentLanguage, i18n } from "@/lib/i18n";
import { inlinePicture } from "@/lib/inlinePicture";
import { mediaUrl } from "@/lib/media";
import { confirm, toast } from "@/lib/overlays";
import { printHtml } from "@/lib/print";
import { saveFile } from "@/lib/saveFile";
import { currentUser } from "@/lib/session";
import type { Invoice } from "@shared/api/invoices";
import { invoiceHtml } from "@shared/print/invoice";

const DOWNLOAD_TIMEOUT_MS = 20_000;

async function download(path: string) {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    const response = await fetch(mediaUrl(path), { signal: abort.signal });
    return response.ok ? new Uint8Array(await response.arrayBuffer()) : null;
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}

/** The stored PDF if it can be had, and otherwise the snapshot. A void invoice must say that it is void. */
export async function openPdf(invoice: Invoice) {
  const { snapshot, pdfPath, logoPath, status } = invoice;
  if (!snapshot) return;
  const name = `${i18n.t("invoices.invoice")} ${invoice.number}`;
  const content = pdfPath && status !== "void" && (await download(pdfPath));
  if (content) return saveFile({ name: `${name}.pdf`, mimeType: "application/pdf", content });

  const logo = await inlinePicture(logoPath);
  const uri = await printHtml({ html: invoiceHtml({ ...invoice, snapshot }, currentLanguage(), logo), name });
  const isOriginal = !pdfPath && status !== "void" && (logo || !logoPath);
  if (uri && isOriginal && currentUser()?.role === "therapist") await keepInvoicePdf(invoice, uri);
}

function ask(step: "pay" | "void" | "delete", { number }: Invoice) {
  return confirm({
    title: i18n.t(`invoices.${step}.title`, { number }),
    message: i18n.t(`invoices.${step}.message`),
    confirmLabel: i18n.t(`invoices.${step}.action`),
    danger: step !== "pay",
  });
}

export async function askToSettle(invoice: Invoice, step: "pay" | "void") {
  if (!(await ask(step, invoice))) return;
  await settleInvoice(invoice, step).then(() => toast.success(i18n.t("common.saved")), showError);
}

/** Resolves to whether the draft is gone. */
export async function askToDelete(draft: Invoice) {
  if (!(await ask("delete", draft))) return false;
  return deleteInvoice(draft).then(Boolean, (error: unknown) => {
    showError(error);
    return false;
  });
}
