import { File, Paths } from "expo-file-system";

import { cacheStore } from "../cacheStore";
import { keptMedia } from "../keptMedia";
import { uploadFiles } from "../uploadFiles";

jest.mock("expo-image", () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "sha256" },
  digestStringAsync: async (algorithm, text) =>
    jest.requireActual("node:crypto").createHash(algorithm).update(text).digest("hex"),
}));

test("answers are kept by user, and clearing one user's leaves the other's", async () => {
  await cacheStore.write("ann", '["GET /patients"]', { data: ["Jörg"] });
  await cacheStore.write("bob", '["GET /patients"]', { data: ["Zoë"] });
  expect(await cacheStore.read("ann", '["GET /patients"]')).toEqual({ data: ["Jörg"] });

  await cacheStore.clear("ann");
  expect(await cacheStore.read("ann", '["GET /patients"]')).toBeUndefined();
  expect(await cacheStore.read("bob", '["GET /patients"]')).toEqual({ data: ["Zoë"] });
});

test("a clip leaves the cache folder and is read in chunks that own their buffer", async () => {
  const recorded = new File(Paths.cache, "clip.mp4");
  recorded.write(new Uint8Array([1, 2, 3, 4, 5]));

  expect(await uploadFiles.keep("clip", recorded.uri)).toBe(5);
  expect(new File(Paths.cache, "clip.mp4").exists).toBe(false);
  const chunk = await uploadFiles.read("clip", 3, 4);
  expect([...chunk]).toEqual([4, 5]);
  expect(chunk.buffer.byteLength).toBe(2);

  await uploadFiles.remove("clip");
  expect(await uploadFiles.read("clip", 0, 4)).toBeNull();
});

test("a kept file is found whatever its signature, and a broken download is not kept", async () => {
  const download = jest.spyOn(File, "downloadFileAsync").mockImplementation(async (url, file) => {
    file.write("picture");
    if (url.includes("broken")) throw new Error("The connection was lost");
    return file;
  });
  await keptMedia.keep("/media/files/1?ticket=a", "https://physio.example.org/media/files/1?ticket=a");
  await keptMedia.keep("/media/files/1?ticket=b", "https://physio.example.org/media/files/1?ticket=b");
  expect(download).toHaveBeenCalledTimes(1);
  expect(await new File(keptMedia.uri("/media/files/1?ticket=c")).text()).toBe("picture");

  await expect(keptMedia.keep("/demos/broken", "https://physio.example.org/demos/broken")).rejects.toThrow();
  expect(keptMedia.uri("/demos/broken")).toBeNull();

  await keptMedia.clear();
  expect(keptMedia.uri("/media/files/1")).toBeNull();
});
