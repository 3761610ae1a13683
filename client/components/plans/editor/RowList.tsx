import { Fragment, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";

import type { SortableRowsProps } from "./SortableRows";

// Long enough for the focus to move on to another row.
const FOCUS_GONE_MS = 100;

let loaded: typeof import("./SortableRows") | undefined;

/**
 * The rows work at once, buttons to reorder included; dragging joins in when its code has arrived.
 * That mounts the rows anew, so it waits while one of them has the focus.
 */
export function RowList(props: SortableRowsProps) {
  const [module, setModule] = useState(loaded);
  const [hasFocus, setHasFocus] = useState(false);

  useEffect(() => {
    if (module || hasFocus) return;
    let isWanted = true;
    const arriving = import("./SortableRows").then((arrived) => (loaded = arrived));
    const paused = new Promise((resolve) => setTimeout(resolve, FOCUS_GONE_MS));
    Promise.all([arriving, paused]).then(
      ([arrived]) => isWanted && setModule(arrived),
      () => {},
    );
    return () => void (isWanted = false);
  }, [module, hasFocus]);

  if (module) return <module.SortableRows {...props} />;
  return (
    <View style={styles.rows} onFocus={() => setHasFocus(true)} onBlur={() => setHasFocus(false)}>
      {props.rows.map((row) => (
        <Fragment key={row.id}>{props.renderRow(row, Fragment)}</Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.sm } });
