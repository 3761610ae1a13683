import { useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { SearchField } from "@/components/SearchField";
import { exerciseLimits } from "@shared/exercises/vocabulary";

type LibrarySearchProps = Omit<ComponentProps<typeof SearchField>, "label" | "value">;

/** Holds the text itself, so that a letter is painted without rendering the screen around it. */
export function LibrarySearch({ onChangeText, ...rest }: LibrarySearchProps) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  return (
    <SearchField
      label={t("exercises.search")}
      value={text}
      maxLength={exerciseLimits.queryLength}
      onChangeText={(typed) => {
        setText(typed);
        onChangeText(typed);
      }}
      {...rest}
    />
  );
}
