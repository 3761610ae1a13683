/* global jest, test, expect */
import { getDocumentAsync } from "expo-document-picker";

import { pickFile } from "@/lib/pickFile";

const mockDelete = jest.fn();
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  File: class {
    size = 3;
    bytes = async () => new Uint8Array([1, 2, 3]);
    delete = mockDelete;
  },
}));

test("a picked list is read only within the limit, and its copy never stays in the cache", async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ name: "list.csv", uri: "file:///cache/list.csv" }] });
  expect(await pickFile(3)).toEqual({ name: "list.csv", bytes: new Uint8Array([1, 2, 3]) });
  expect(await pickFile(2)).toEqual({ name: "list.csv" });
  expect(mockDelete).toHaveBeenCalledTimes(2);

  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile(3)).toBeNull();
});
