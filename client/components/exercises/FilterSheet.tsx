import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Chip, ChipRow } from "@/components/Chip";
import { SectionTitle } from "@/components/SectionTitle";
import { Sheet } from "@/components/Sheet";
import { Stack } from "@/components/Stack";
import { useLanguage } from "@/hooks/useLanguage";
import type { Exercise } from "@shared/api/exercises";
import {
  applyFilters,
  countOptions,
  facetOptions,
  facets,
  toggled,
  type Filters,
} from "@shared/exercises/filters";

interface FilterSheetProps {
  /** What the search and the shelf leave. */
  exercises: readonly Exercise[];
  filters: Filters;
  onChange: (filters: Filters) => void;
  onClose: () => void;
}

export function FilterSheet({ exercises, filters, onChange, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const lang = useLanguage();
  const footer = (
    <>
      <Button
        label={t("exercises.filters.show", { count: applyFilters(exercises, filters).length })}
        onPress={onClose}
      />
      <Button compact variant="plain" label={t("exercises.filters.clear")} onPress={() => onChange({})} />
    </>
  );
  return (
    <Sheet broad title={t("exercises.filters.title")} onClose={onClose} footer={footer}>
      {facets.map((facet) => {
        const counts = countOptions(exercises, filters, facet);
        return (
          <Stack key={facet} gap="xs">
            <SectionTitle caps title={t(`exercises.facet.${facet}`)} />
            <ChipRow wrap label={t(`exercises.facet.${facet}`)}>
              {Object.entries(facetOptions[facet]).map(([option, label]) => {
                const isChosen = filters[facet]?.includes(option) ?? false;
                return (
                  <Chip
                    key={option}
                    label={label[lang]}
                    count={counts.get(option) ?? 0}
                    selected={isChosen}
                    disabled={!isChosen && !counts.has(option)}
                    onPress={() => onChange({ ...filters, [facet]: toggled(filters[facet], option) })}
                  />
                );
              })}
            </ChipRow>
          </Stack>
        );
      })}
    </Sheet>
  );
}
