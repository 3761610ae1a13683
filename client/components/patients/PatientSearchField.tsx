import { startTransition, useState } from "react";
import { useTranslation } from "react-i18next";

import { SearchField } from "@/components/SearchField";

interface PatientSearchFieldProps {
  onSearch: (text: string) => void;
  onSubmit: (text: string) => void;
}

/** Holds the text itself, so that a keystroke paints without waiting for the screen around it. */
export function PatientSearchField({ onSearch, onSubmit }: PatientSearchFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  return (
    <SearchField
      label={t("patients.search")}
      placeholder={t("patients.searchHint")}
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        startTransition(() => onSearch(typed));
      }}
      onSubmitEditing={() => onSubmit(text)}
    />
  );
}
