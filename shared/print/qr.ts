import { create } from "qrcode";
import { markup } from "./html";

const QUIET_MODULES = 4;

/** A QR code that fills the width of whatever holds it. */
export function qrSvg(text: string) {
  const { size, data } = create(text).modules;
  let path = "";
  data.forEach((isDark, index) => {
    if (isDark)
      path += `M${(index % size) + QUIET_MODULES} ${Math.floor(index / size) + QUIET_MODULES}h1v1h-1z`;
  });
  const side = size + 2 * QUIET_MODULES;
  return markup`<svg viewBox="0 0 ${side} ${side}" shape-rendering="crispEdges"><path d="${path}"/></svg>`;
}
