import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Field } from "@/components/Field";
import { SegmentedControl } from "@/components/SegmentedControl";
import { setPreferences, usePreferences } from "@/lib/preferences";

const appearances = ["system", "light", "dark"] as const;

export function DisplaySettings() {
  const { t } = useTranslation();
  const preferences = usePreferences();
  // Each language under its own name, so that it can be found from any other.
  const languages = [
    { value: "system", label: t("settings.system") },
    { value: "en", label: "English" },
    { value: "de", label: "Deutsch" },
  ] as const;
  return (
    <Card>
      <Field label={t("settings.language")}>
        <SegmentedControl
          label={t("settings.language")}
          options={languages}
          value={preferences.language}
          onChange={(language) => setPreferences({ language })}
        />
      </Field>
      <Field label={t("settings.appearance")}>
        <SegmentedControl
          label={t("settings.appearance")}
          options={appearances.map((value) => ({ value, label: t(`settings.${value}`) }))}
          value={preferences.appearance}
          onChange={(appearance) => setPreferences({ appearance })}
        />
      </Field>
    </Card>
  );
}
