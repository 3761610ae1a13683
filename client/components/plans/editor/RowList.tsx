import { Fragment, useEffect, useState } from "react";

import { Stack } from "@/components/Stack";

import type { SortableRowsProps } from "./SortableRows";

let loaded: typeof import("./SortableRows") | undefined;

/** The rows work at once, buttons to reorder included; dragging joins in when its code has arrived. */
export function RowList(props: SortableRowsProps) {
  const [module, setModule] = useState(loaded);

  useEffect(() => {
    if (!module)
      import("./SortableRows").then(
        (arrived) => setModule((loaded = arrived)),
        () => {},
      );
  }, [module]);

  if (module) return <module.SortableRows {...props} />;
  return (
    <Stack gap="sm">
      {props.rows.map((row) => (
        <Fragment key={row.id}>{props.renderRow(row, Fragment)}</Fragment>
      ))}
    </Stack>
  );
}
