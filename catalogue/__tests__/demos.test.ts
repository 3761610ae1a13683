import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { demoHash, hasDemo } from "../demos";
import { encodeDemo } from "../encode";
import { entries } from "../exercises";
import { faultsOf, nearTwins } from "../figure/checks";
import { Scene } from "../figure/scene";
import { movements, movementsByFolder } from "../movements";
import { unseenIds } from "../seen";

const scenes = new Map();
function sceneOf(id) {
  if (!scenes.has(id)) scenes.set(id, new Scene(id, movements[id]));
  return scenes.get(id);
}

describe("the movements", () => {
  it.each(Object.keys(movementsByFolder))(
    "of %s belong to entries and pass the mechanical checks",
    (folder) => {
      const faults = Object.keys(movementsByFolder[folder]).flatMap((id) => {
        const entry = entries.find((each) => each.id === id);
        return (entry ? faultsOf(sceneOf(id), entry.equipment) : ["No such entry"]).map(
          (fault) => `${id}: ${fault}`,
        );
      });
      expect(faults).toEqual([]);
    },
  );

  it("exist for every entry, and have been looked at in their current form", () => {
    expect(unseenIds()).toEqual([]);
  });

  it("all differ by more than a few degrees", () => {
    expect(nearTwins(new Map(Object.keys(movements).map((id) => [id, sceneOf(id)])))).toEqual([]);
  });
});

describe("a demo", () => {
  it.each([
    ["thumb", 320, 240],
    ["start", 720, 540],
    ["end", 720, 540],
  ])("has a %s picture", async (kind, width, height) => {
    expect(await sharp(await encodeDemo("glute-bridge", kind)).metadata()).toMatchObject({
      format: "webp",
      width,
      height,
    });
  });

  it("has an animation that loops and stays small", async () => {
    const file = await encodeDemo("glute-bridge", "animation");
    const { pages, loop, width, pageHeight } = await sharp(file, { animated: true }).metadata();
    expect({ loop, width, pageHeight }).toEqual({ loop: 0, width: 720, pageHeight: 540 });
    expect(pages).toBeGreaterThan(20);
    expect(file.length).toBeLessThan(200_000);
  });

  it("has a hash of its own, and exists only for a known id", async () => {
    expect(demoHash("glute-bridge")).not.toBe(demoHash("clamshell"));
    expect(hasDemo("constructor")).toBe(false);
    await expect(encodeDemo("constructor", "thumb")).rejects.toThrow("No demo");
  });
});
