import { createStore, del, get, set } from "idb-keyval";

const store = createStore("uploads", "files");
const objectUrls = new Map<string, string>();

export const uploadFiles = {
  async keep(id: string, uri: string) {
    const picked = await (await fetch(uri)).blob();
    // A picked file is only a reference to the disk, and would break once the original is moved.
    const copy = new Blob([await picked.arrayBuffer()], { type: picked.type });
    await set(id, copy, store);
    return copy.size;
  },
  async read(id: string, offset: number, length: number) {
    const blob = await get<Blob>(id, store);
    return blob ? new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()) : null;
  },
  async uri(id: string) {
    const blob = await get<Blob>(id, store);
    if (blob && !objectUrls.has(id)) objectUrls.set(id, URL.createObjectURL(blob));
    return objectUrls.get(id) ?? null;
  },
  async remove(id: string) {
    URL.revokeObjectURL(objectUrls.get(id) ?? "");
    objectUrls.delete(id);
    await del(id, store);
  },
};
