import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { outgoingFile } from "./saveFile";

const a4InPoints = { width: 595, height: 842 };
// For iOS, which takes its margins from here; Android and browsers take them from the page's own style.
const margins = { top: 40, right: 40, bottom: 40, left: 40 };

/**
 * Gives the user a page as a PDF: through the share sheet on a phone, the print dialog in a browser.
 * Pictures must be inlined as data addresses. Resolves to the PDF's address, which a browser never learns.
 */
export async function printHtml({ html, name }: { html: string; name: string }): Promise<string | null> {
  const { uri } = await printToFileAsync({ html, ...a4InPoints, margins });
  const pdf = outgoingFile(`${name}.pdf`);
  await new File(uri).move(pdf);
  await shareAsync(pdf.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf", dialogTitle: name });
  return pdf.uri;
}
