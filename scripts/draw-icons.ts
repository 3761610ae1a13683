// Redraws the icons and the splash picture from the mark: `npx tsx scripts/draw-icons.ts`.
import { writeFile } from "node:fs/promises";

import sharp from "sharp";

/** The app's mark on a 100 × 100 grid: a figure in a side stretch. */
const logo = {
  head: { cx: 58, cy: 31, r: 7.5 },
  limbs: "M33 81 47 62 62 81M47 62Q47 53 51 46M51 46Q63 50 75 45M51 46Q35 39 38 19",
  strokeWidth: 7,
};

const amber = "#D97706";

function drawing({ scale = 1, cornerRadius = 0, background = amber }) {
  const { head, limbs, strokeWidth } = logo;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <rect width="100" height="100" rx="${cornerRadius}" fill="${background}"/>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <circle cx="${head.cx}" cy="${head.cy}" r="${head.r}" fill="#fff"/>
    <path d="${limbs}" fill="none" stroke="#fff" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
  </g>
</svg>
`;
}

function savePng(path: string, size: number, svg: string) {
  return sharp(Buffer.from(svg), { density: 800 }).resize(size).png({ palette: true }).toFile(path);
}

void Promise.all([
  savePng("assets/icon.png", 1024, drawing({})),
  savePng("assets/icon-foreground.png", 1024, drawing({ scale: 0.7, background: "none" })),
  savePng("assets/notification-icon.png", 96, drawing({ scale: 1.2, background: "none" })),
  savePng("assets/splash.png", 512, drawing({ cornerRadius: 24 })),
  savePng("public/icon-512.png", 512, drawing({ scale: 0.9 })),
  writeFile("public/icon.svg", drawing({ cornerRadius: 24 })),
]);
