import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { Ref } from "react";
import { StyleSheet, View, type LayoutChangeEvent, type ViewProps } from "react-native";

import { space } from "@/constants/theme";
import { useBottomInset } from "@/hooks/useEdgeInsets";
import { useRefresh } from "@/hooks/useRefresh";

import { addButtonClearance } from "./Screen";

interface ListProps<Item> extends Omit<FlashListProps<Item>, "onRefresh"> {
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<FlashListRef<Item>>;
}

const Gap = () => <View style={styles.gap} />;

/**
 * A browser reports a cell's size late, and FlashList throws if the list has since become shorter. It forgets
 * its rows while a deferred render is still under way, so a cell cannot know that in advance.
 */
function Cell({ onLayout, style, children, ref }: ViewProps & { ref?: Ref<View> }) {
  function reportSize(event: LayoutChangeEvent) {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!String(error).includes("not enough layouts")) throw error;
    }
  }
  return (
    <View ref={ref} style={style} onLayout={reportSize}>
      {children}
    </View>
  );
}

/** A recycling list with the page's gutter and gaps, for a `Screen` with `scroll={false}`. */
export function List<Item>({ onRefresh, contentContainerStyle, ...rest }: ListProps<Item>) {
  const paddingBottom = addButtonClearance + useBottomInset();
  const refresh = useRefresh(onRefresh);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      CellRendererComponent={Cell}
      ItemSeparatorComponent={Gap}
      // Every row drawn ahead is drawn again on each keystroke of a search.
      drawDistance={120}
      // Otherwise a changed search keeps an old row in view and hides the best matches above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={StyleSheet.flatten([styles.content, { paddingBottom }, contentContainerStyle])}
      {...(onRefresh && refresh)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.md },
  gap: { height: space.sm },
});
