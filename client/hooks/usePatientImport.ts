import { useRef, useState } from "react";

import { callApi } from "@/lib/api";
import { ApiError } from "@/lib/apiError";
import { invalidateRoutes } from "@/lib/queries";
import type { ImportOptions, ImportPreview, ImportRow } from "@shared/api/patientImport";
import { limits } from "@shared/limits";

const IMPORT_TIMEOUT_MS = 120_000;

export interface ImportSource {
  name: string;
  bytes: Uint8Array;
}

interface Previewed {
  source: ImportSource;
  options: ImportOptions;
  preview: ImportPreview;
}

/** A list on its way in. `progress` is the share sent, from 0 to 1, while a request runs. */
export function usePatientImport() {
  const [previewed, setPreviewed] = useState<Previewed | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<unknown>(null);
  const isBusy = useRef(false);

  async function run<Result>(request: () => Promise<Result>) {
    if (isBusy.current) return null;
    isBusy.current = true;
    setError(null);
    setProgress(0);
    const result = await request().catch((failure: unknown) => void setError(failure));
    setProgress(null);
    isBusy.current = false;
    return result ?? null;
  }

  const requestOptions = { timeoutMs: IMPORT_TIMEOUT_MS, onProgress: setProgress };

  const read = (source: ImportSource, options: ImportOptions = {}) =>
    run(async () => {
      if (source.bytes.length > limits.importBytes) throw new ApiError("import_too_large");
      const query = { ...options, columns: options.columns?.join(",") };
      const preview = await callApi(
        "POST /patients/import/preview",
        { query, body: source.bytes },
        requestOptions,
      );
      setPreviewed({ source, options, preview });
    });

  const save = (chosen: ImportRow[]) =>
    run(async () => {
      const rows = chosen.map(({ line, problems, importable, duplicate, ...fields }) => fields);
      const result = await callApi("POST /patients/import", { body: { rows } }, requestOptions);
      await invalidateRoutes(["GET /patients"]);
      return result;
    });

  function reset() {
    setPreviewed(null);
    setError(null);
  }

  return { previewed, progress, error, setError, read, save, reset };
}
