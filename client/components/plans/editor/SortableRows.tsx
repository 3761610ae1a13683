import { useCallback, useDeferredValue, useEffect, type ComponentType, type ReactNode } from "react";
import { StyleSheet, type ScrollView } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { space } from "@/constants/theme";
import { haptics } from "@/lib/haptics";
import type { PlanRow } from "@shared/plans/content";

export interface SortableRowsProps {
  rows: PlanRow[];
  renderRow: (row: PlanRow, Handle: ComponentType<{ children: ReactNode }>) => ReactNode;
  onMove: (row: PlanRow, at: number) => void;
  /** Scrolls along when a row is dragged to its edge. */
  scrollView: ScrollView | null;
}

const idOf = (row: PlanRow) => row.id;

/** The only module that uses the drag libraries, which are large: `RowList` loads it on demand. */
export function SortableRows({ rows: latest, renderRow, onMove, scrollView }: SortableRowsProps) {
  // The list hides a new row until it is measured, so the tap that adds one is painted without waiting for it.
  const earlier = useDeferredValue(latest);
  const rows = latest.length > earlier.length ? earlier : latest;
  const scrollableRef = useAnimatedRef<ScrollView>();
  useEffect(() => void scrollableRef(scrollView), [scrollableRef, scrollView]);
  const renderItem = useCallback(
    ({ item }: { item: PlanRow }) => renderRow(item, Sortable.Handle),
    [renderRow],
  );

  return (
    <GestureHandlerRootView testID="sortable-rows" style={styles.root}>
      <Sortable.Grid
        data={rows}
        keyExtractor={idOf}
        renderItem={renderItem}
        rowGap={space.sm}
        customHandle
        scrollableRef={scrollableRef}
        overDrag="vertical"
        dragActivationDelay={0}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
        itemsLayoutTransitionMode="reorder"
        onDragStart={haptics.tap}
        onDragEnd={({ fromIndex, toIndex }) => {
          const row = rows[fromIndex];
          if (row && fromIndex !== toIndex) onMove(row, toIndex);
        }}
      />
    </GestureHandlerRootView>
  );
}

// Any style takes the place of the root's own, which would fill the screen.
const styles = StyleSheet.create({ root: { flexGrow: 0 } });
