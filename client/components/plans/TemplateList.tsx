import { useDeferredValue, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip, ChipRow } from "@/components/Chip";
import { EmptyState } from "@/components/EmptyState";
import { List } from "@/components/List";
import { ListCard } from "@/components/ListCard";
import { SearchField } from "@/components/SearchField";
import { SectionTitle } from "@/components/SectionTitle";
import { Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { space } from "@/constants/theme";
import { useExerciseTitles } from "@/hooks/useExercises";
import { useIsWide } from "@/hooks/useIsWide";
import { useLanguage } from "@/hooks/useLanguage";
import { isStarter } from "@/hooks/useTemplates";
import type { MenuItems } from "@/lib/overlays";
import type { Template } from "@shared/api/templates";
import { regionLabels } from "@shared/exercises/labels";
import type { BodyRegion } from "@shared/exercises/vocabulary";

import { sizeFacts } from "./planFacts";
import { useTemplateSearch } from "./useTemplateSearch";

interface TemplateListProps {
  templates: Template[];
  onPress: (template: Template) => void;
  menu?: (template: Template) => MenuItems;
  /** Adds to a template's card, such as its sync state. */
  wrap?: (template: Template, card: ReactElement) => ReactElement;
  header?: ReactElement;
}

export function TemplateList({
  templates,
  onPress,
  menu,
  wrap = (_template, card) => card,
  header,
}: TemplateListProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const titleOf = useExerciseTitles();
  const [text, setText] = useState("");
  const language = useLanguage();
  const [region, setRegion] = useState<BodyRegion>();
  const regions = [...new Set(templates.flatMap(({ bodyRegion }) => bodyRegion ?? []))];
  const found = useTemplateSearch(templates, useDeferredValue(text), region);
  const [own, starters] = [found.filter((template) => !isStarter(template)), found.filter(isStarter)];
  const lines = [
    ...(own.length > 0 ? (["own", ...own] as const) : []),
    ...(starters.length > 0 ? (["starters", ...starters] as const) : []),
  ];
  const best = own[0] ?? starters[0];

  function renderLine({ item }: { item: (typeof lines)[number] }) {
    if (typeof item === "string") {
      return (
        <Stack gap="xs">
          <SectionTitle caps title={t(`plans.templates.${item}`)} />
          {item === "starters" && (
            <Text variant="detail" color="secondary">
              {t("plans.templates.startersHint")}
            </Text>
          )}
        </Stack>
      );
    }
    return wrap(
      item,
      <ListCard
        testID="template-card"
        title={item.name}
        facts={sizeFacts(item.items, t)}
        edge={isStarter(item) ? "divider" : "accent"}
        onPress={() => onPress(item)}
        menu={menu && (() => menu(item))}
      >
        <Text variant="detail" numberOfLines={2}>
          {item.items.map(({ exerciseId }) => titleOf(exerciseId)).join(", ")}
        </Text>
      </ListCard>,
    );
  }

  return (
    <>
      <SearchField
        label={t("plans.templates.search")}
        autoFocus={isWide}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => isWide && text.trim() && best && onPress(best)}
        style={styles.search}
      />
      <View style={styles.regions}>
        <ChipRow label={t("plans.templates.regions")}>
          {regions.map((value) => (
            <Chip
              key={value}
              label={regionLabels[value][language]}
              selected={value === region}
              onPress={() => setRegion(value === region ? undefined : value)}
            />
          ))}
        </ChipRow>
      </View>
      <List
        data={lines}
        keyExtractor={(line) => (typeof line === "string" ? line : line.id)}
        getItemType={(line) => typeof line}
        renderItem={renderLine}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t("plans.templates.noMatch")}
            message={t(text ? "plans.tryOtherWords" : "common.notOnDevice")}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginTop: space.md },
  regions: { paddingHorizontal: space.lg, paddingTop: space.xs },
});
