import { useEffect, useMemo } from "react";

import { prepareSearch, searchPatients, type Searchable } from "@shared/patients/search";

const PREPARED_AT_ONCE = 200;

/** The best matches first; all of `patients`, in their order, for an empty text. Pass a deferred text. */
export function usePatientSearch<Row extends Searchable>(patients: readonly Row[], text: string) {
  useEffect(() => {
    // In slices, so that neither the list's first paint nor the first keystroke waits for it.
    let timer = setTimeout(prepareFrom, 100, 0);
    function prepareFrom(start: number) {
      const end = start + PREPARED_AT_ONCE;
      prepareSearch(patients.slice(start, end));
      if (end < patients.length) timer = setTimeout(prepareFrom, 0, end);
    }
    return () => clearTimeout(timer);
  }, [patients]);
  return useMemo(() => searchPatients(patients, text), [patients, text]);
}
