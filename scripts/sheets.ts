import { existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import sharp from "sharp";
import type { Entry } from "@catalogue/entry";
import { entries } from "@catalogue/exercises";
import { faultsOf, nearTwins } from "@catalogue/figure/checks";
import { controls } from "@catalogue/figure/body/controls";
import { keyMoment, type Moment } from "@catalogue/figure/pose/timeline";
import { Scene } from "@catalogue/figure/scene";
import { movements } from "@catalogue/movements";
import { markSeen, unseenIds } from "@catalogue/seen";

const FOLDER = ".cache/sheets";
const PER_SHEET = 12;
const [FRAME_WIDTH, FRAME_HEIGHT, CAPTION] = [320, 240, 62];
const CELL_WIDTH = FRAME_WIDTH * 3 + 20;

const flag = { type: "boolean" } as const;
const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { blind: flag, unseen: flag, seen: flag, steps: flag, angles: flag },
});

/** The entries of a folder ("knee"), a file ("knee/squats") or an id. */
async function entriesOf(name: string): Promise<Entry[]> {
  const path = resolve("catalogue/exercises", name);
  const file = [`${path}.ts`, `${path}/index.ts`].find(existsSync);
  if (file)
    return Object.values<Entry[]>(await import(file))
      .flat()
      .filter(({ id }) => id);
  const entry = entries.find(({ id }) => id === name);
  if (!entry)
    throw new Error(
      `"${name}" is no id, family or region. Regions: ${readdirSync("catalogue/exercises").join(" ")}`,
    );
  return [entry];
}

/** Start, middle and end of one move; otherwise the key poses. */
function momentsOf({ motion: { keys } }: Scene): Moment[] {
  if (keys.length > 2) return keys.map((_, key) => keyMoment(key));
  return [0, 0.5, 1].map((share) => ({
    stretch: 0,
    share: keys.length > 1 ? share : 0,
    pulse: keys.length > 1 ? 0 : share,
  }));
}

const escaped = (text: string) => text.replace(/[&<]/g, (letter) => `&#${letter.charCodeAt(0)};`);

function cell(scene: Scene, title: string, steps: string[], isFaulty: boolean): string {
  const moments = momentsOf(scene);
  const columns = moments.length <= 4 ? moments.length : Math.max(5, Math.ceil(moments.length / 2));
  const width = Math.floor((FRAME_WIDTH * 3) / Math.max(columns, moments.length > columns ? 6 : 0));
  const frames = moments.map((moment, index) => {
    const place = `${(index % columns) * width} ${CAPTION + Math.floor(index / columns) * width * 0.75}`;
    return `<g transform="translate(${place})">${scene.svg(moment, width - 4)}</g>`;
  });
  const lines = steps.join(" ").match(/\S.{0,145}(\s|$)/g) ?? [];
  return [
    `<text y="16" font-size="16" font-weight="bold" fill="${isFaulty ? "#c00" : "#000"}">${escaped(title)}</text>`,
    ...lines
      .slice(0, 3)
      .map((line, index) => `<text y="${30 + index * 14}" font-size="12">${escaped(line)}</text>`),
    ...frames,
  ].join("");
}

async function writeSheet(cells: string[], path: string) {
  const rowHeight = FRAME_HEIGHT + CAPTION + 4;
  const placed = cells.map(
    (each, index) =>
      `<g transform="translate(${10 + (index % 2) * CELL_WIDTH} ${Math.floor(index / 2) * rowHeight})">${each}</g>`,
  );
  const size = `width="${CELL_WIDTH * Math.min(2, cells.length)}" height="${Math.ceil(cells.length / 2) * rowHeight}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} font-family="sans-serif">${placed.join("")}</svg>`;
  await sharp(Buffer.from(svg), { unlimited: true })
    .flatten({ background: "#fff" })
    .png({ compressionLevel: 2 })
    .toFile(path);
  console.log(resolve(path));
}

function printAngles({ motion }: Scene) {
  motion.keys.forEach(({ pose }, key) => {
    const shown = controls.flatMap(({ name, stiffness }, control) =>
      stiffness && !name.includes("thumb") && Math.abs(pose[control]!) >= 3
        ? [`${name} ${Math.round(pose[control]!)}`]
        : [],
    );
    console.log(`  ${key}: ${shown.join(", ")}`);
  });
}

async function main() {
  const named = positionals.length > 0 ? (await Promise.all(positionals.map(entriesOf))).flat() : entries;
  const unseen = new Set(unseenIds());
  const chosen = [...new Set(named)].filter(({ id }) => !options.unseen || unseen.has(id));
  if (options.steps) {
    for (const { id, position, equipment, oneSided, en } of chosen) {
      console.log(
        `${id} [${[position, ...equipment, ...(oneSided ? ["one side"] : [])].join(", ")}] ${en.steps.join(" ")}`,
      );
    }
    return;
  }
  const drawable = chosen.filter(({ id }) => id in movements);
  if (options.blind) drawable.sort(() => Math.random() - 0.5);

  const scenes = new Map<string, Scene>();
  const cells: string[] = [];
  const sound: Entry[] = [];
  for (const entry of drawable) {
    try {
      const scene = new Scene(entry.id, movements[entry.id]!);
      const faults = faultsOf(scene, entry.equipment);
      if (faults.length > 0 || options.angles) console.log([entry.id, ...faults].join("\n  "));
      if (options.angles) printAngles(scene);
      if (faults.length === 0) sound.push(entry);
      if (!options.seen)
        cells.push(
          options.blind
            ? cell(scene, `${cells.length + 1}`, [], false)
            : cell(scene, entry.id, entry.en.steps, faults.length > 0),
        );
      scenes.set(entry.id, scene);
    } catch (error) {
      console.log(`${entry.id}\n  ${(error as Error).message}`);
    }
  }
  for (const twins of nearTwins(scenes)) console.log(`${twins.join(" and ")} are nearly the same movement`);
  console.log(
    `${sound.length} pass, ${drawable.length - sound.length} fail, ${chosen.length - drawable.length} have no movement`,
  );
  if (options.seen) return markSeen(sound);

  rmSync(FOLDER, { recursive: true, force: true });
  mkdirSync(FOLDER, { recursive: true });
  if (options.blind)
    writeFileSync(
      `${FOLDER}/answers.txt`,
      [...scenes.keys()].map((id, index) => `${index + 1} ${id}\n`).join(""),
    );
  for (let first = 0; first < cells.length; first += PER_SHEET) {
    await writeSheet(cells.slice(first, first + PER_SHEET), `${FOLDER}/${first / PER_SHEET + 1}.png`);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
