import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import { SectionTitle } from "@/components/SectionTitle";
import { Stack } from "@/components/Stack";
import { useExercises } from "@/hooks/useExercises";
import { useLanguage } from "@/hooks/useLanguage";
import type { Day, DayEntry } from "@shared/adherence/due";

import { EntryCard, type EntryActions } from "./EntryCard";
import { entryFacts } from "./entryFacts";

type Section = DayEntry["state"];
export type KeptSections = Readonly<Record<string, Section | undefined>>;

const sections: Section[] = ["due", "done", "skipped", "rest"];

interface DayListProps {
  day: Day;
  /** Without them the list only shows, as in the therapist's preview. */
  actions?: EntryActions;
  /** By item id, the section in which an exercise stays although its state has changed. */
  keptIn?: KeptSections;
}

/** One day's exercises as the patient sees them: what is due first, the rest below. */
export function DayList({ day, actions, keptIn }: DayListProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { byId } = useExercises();

  return sections.map((section) => {
    const entries = day.entries.filter(({ item, state }) => (keptIn?.[item.itemId] ?? state) === section);
    if (entries.length === 0) return null;
    const title = t(`today.section.${section}`);
    return (
      <Fragment key={section}>
        {section !== "due" && <SectionTitle title={title} />}
        <Stack role="list" aria-label={title}>
          {entries.map((entry) => (
            <EntryCard
              key={entry.item.itemId}
              facts={entryFacts(entry, day.date, language)}
              exercise={byId.get(entry.item.exerciseId)}
              actions={actions}
            />
          ))}
        </Stack>
      </Fragment>
    );
  });
}
