import { createContext, useCallback, useContext, useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { space } from "@/constants/theme";
import { useExercises } from "@/hooks/useExercises";
import type { PlanRow } from "@shared/plans/content";

import { EditorRow, type EditorRowProps } from "./EditorRow";
import { RowList } from "./RowList";

// A row gets its place in the sortable list only after it has been measured.
const PLACING_MS = 200;
// Below this width the rows reach into the gutter, to keep their three steppers on one line.
const STEPPERS_FIT_FROM = 380;

// A context, since the sortable list draws every row again when `renderRow` changes.
const ShownRow = createContext<string | undefined>(undefined);

function MarkableRow(props: EditorRowProps) {
  const isShown = useContext(ShownRow) === props.row.id;
  return <EditorRow {...props} onReveal={isShown ? props.onReveal : undefined} />;
}

interface PlanPaneProps extends Pick<EditorRowProps, "actions" | "onOpen"> {
  rows: PlanRow[];
  shownRowId: string | undefined;
  above: ReactNode;
  below: ReactNode;
}

/** The scrolling column that holds the rows. */
export function PlanPane({ rows, shownRowId, actions, onOpen, above, below }: PlanPaneProps) {
  const { byId } = useExercises();
  const [scrollView, setScrollView] = useState<ScrollView | null>(null);
  const isNarrow = useWindowDimensions().width < STEPPERS_FIT_FROM;
  const content = useRef<View>(null);
  const viewHeight = useRef(0);

  const reveal = useCallback(
    (row: View) => {
      const centre = (top: number, height: number) =>
        content.current?.measureInWindow((_x, contentTop) =>
          scrollView?.scrollTo({ y: Math.max(0, top - contentTop - (viewHeight.current - height) / 2) }),
        );
      setTimeout(
        () => row.measureInWindow((_x, top, _width, height) => height > 0 && centre(top, height)),
        PLACING_MS,
      );
    },
    [scrollView],
  );

  const renderRow = useCallback(
    (row: PlanRow, Handle: EditorRowProps["Handle"]) => (
      <MarkableRow
        {...{ row, actions, onOpen, Handle }}
        exercise={byId.get(row.exerciseId)}
        onReveal={reveal}
      />
    ),
    [byId, actions, onOpen, reveal],
  );

  return (
    <ScrollView
      ref={setScrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => void (viewHeight.current = nativeEvent.layout.height)}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        {above}
        {rows.length > 0 && (
          <View style={isNarrow && styles.intoGutter}>
            <ShownRow value={shownRowId}>
              <RowList rows={rows} renderRow={renderRow} onMove={actions.moveTo} scrollView={scrollView} />
            </ShownRow>
          </View>
        )}
        {below}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg, gap: space.md },
  intoGutter: { marginHorizontal: -space.sm },
});
