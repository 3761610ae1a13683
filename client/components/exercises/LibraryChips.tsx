import { memo } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "@/components/Chip";
import { useLanguage } from "@/hooks/useLanguage";
import { facetOptions, facets, toggled } from "@shared/exercises/filters";
import { regionLabels } from "@shared/exercises/labels";
import { bodyRegions } from "@shared/exercises/vocabulary";

import { shelves, type Narrowing } from "./useLibraryView";

const shelfIcons = { favourites: "star", recent: "clock", mine: "user" } as const;

interface LibraryChipsProps {
  narrowing: Narrowing;
  onNarrow: (narrowing: Narrowing) => void;
  wrap: boolean;
}

/** The shelves and body regions, after whatever was chosen in the filter sheet. */
export const LibraryChips = memo(function LibraryChips({ narrowing, onNarrow, wrap }: LibraryChipsProps) {
  const { t } = useTranslation();
  const lang = useLanguage();
  const { shelf, filters } = narrowing;
  const regions = filters.bodyRegion ?? [];
  const chosen = facets.flatMap((facet) =>
    facet === "bodyRegion" ? [] : (filters[facet] ?? []).map((option) => ({ facet, option })),
  );

  return (
    <ChipRow label={t("exercises.filters.title")} wrap={wrap}>
      {chosen.map(({ facet, option }) => {
        const label = facetOptions[facet][option]?.[lang] ?? option;
        return (
          <Chip
            key={facet + option}
            selected
            icon="x"
            label={label}
            aria-label={t("exercises.filters.remove", { label })}
            onPress={() =>
              onNarrow({ shelf, filters: { ...filters, [facet]: toggled(filters[facet], option) } })
            }
          />
        );
      })}
      {shelves.map((name) => (
        <Chip
          key={name}
          icon={shelfIcons[name]}
          label={t(`exercises.shelf.${name}`)}
          selected={name === shelf}
          onPress={() => onNarrow({ filters, shelf: name === shelf ? undefined : name })}
        />
      ))}
      {bodyRegions.map((region) => (
        <Chip
          key={region}
          label={regionLabels[region][lang]}
          selected={regions.includes(region)}
          onPress={() => {
            const bodyRegion = regions.includes(region) ? toggled(regions, region) : [region];
            onNarrow({ shelf, filters: { ...filters, bodyRegion } });
          }}
        />
      ))}
    </ChipRow>
  );
});
