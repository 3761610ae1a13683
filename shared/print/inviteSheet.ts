import { markup } from "./html";
import { qrSvg } from "./qr";

interface InviteSheet {
  title: string;
  name: string;
  steps: string[];
  link: string;
  code: string;
  validity: string;
}

/** A page to take home, in large type. */
export function inviteSheetHtml({ title, name, steps, link, code, validity }: InviteSheet) {
  return markup`<!doctype html><html><head><meta charset="utf-8"><title>${title}</title><style>
    @page { size: A4; margin: 20mm; }
    body { font: 16pt/1.4 system-ui, sans-serif; color: #1a1a1a; text-align: center; overflow-wrap: anywhere; }
    h1 { font-size: 24pt; margin: 0; }
    svg { width: 70mm; height: 70mm; }
    ol { text-align: left; }
    li { margin-bottom: 3mm; }
    .code { font: bold 40pt monospace; letter-spacing: 4mm; margin: 0; }
  </style></head><body>
    <h1>${title}</h1><p>${name}</p>
    <ol>${steps.map((step) => markup`<li>${step}</li>`)}</ol>
    ${qrSvg(link)}<p>${link}</p>
    <p class="code">${code}</p><p>${validity}</p>
  </body></html>`.text;
}
