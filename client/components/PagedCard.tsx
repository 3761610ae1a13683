import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { SectionTitle } from "@/components/SectionTitle";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { space } from "@/constants/theme";

const ROWS_PER_TAP = 20;

interface PagedCardProps<Item> {
  title: string;
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
  /** How many rows it shows before "Show more". */
  first: number;
  emptyText?: string;

  testID?: string;
}

/** A titled card of rows that grows on request. With no rows and no `emptyText`, it is left out. */
export function PagedCard<Item>({ title, items, renderRow, first, emptyText, testID }: PagedCardProps<Item>) {
  const { t } = useTranslation();
  const [count, setCount] = useState(first);
  if (items.length === 0 && !emptyText) return null;
  return (
    <Card flush testID={testID}>
      <Stack gap="sm" style={styles.top}>
        <SectionTitle title={title} />
        {items.length === 0 && <Text color="secondary">{emptyText}</Text>}
      </Stack>
      {items.slice(0, count).map(renderRow)}
      {items.length > count && (
        <Button
          variant="plain"
          compact
          label={t("common.showMore")}
          aria-label={`${t("common.showMore")}: ${title}`}
          onPress={() => setCount(count + ROWS_PER_TAP)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
});
