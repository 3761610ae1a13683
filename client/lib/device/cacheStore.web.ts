import { createStore, del, get, set } from "idb-keyval";

const store = createStore("cache", "answers");

export const cacheStore = {
  async read(userId: string, key: string): Promise<unknown> {
    const text = await get<string>(`${userId}/${key}`, store);
    return text && JSON.parse(text);
  },
  // As text, which is quicker than IndexedDB's own cloning of many small objects.
  write: (userId: string, key: string, value: unknown) =>
    set(`${userId}/${key}`, JSON.stringify(value), store),
  remove: (userId: string, key: string) => del(`${userId}/${key}`, store),
  clear: (userId: string) => del(IDBKeyRange.bound(`${userId}/`, `${userId}/\uffff`) as never, store),
};
