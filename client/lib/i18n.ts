import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import de from "@/locales/de";
import en from "@/locales/en";
import { languages, type Language } from "@shared/languages";

import { usePreferences } from "./preferences";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function chosenLanguage(): Language {
  const { language } = usePreferences.getState();
  if (language !== "system") return language;
  const spoken = getLocales().map((locale) => languages.find((known) => known === locale.languageCode));
  return spoken.find(Boolean) ?? "en";
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. For a bare language code i18next then counts "one" and "other",
// which is right for English and German; a language with more forms needs a polyfill.
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, de: { translation: de } },
  lng: chosenLanguage(),
  fallbackLng: "en",
  initAsync: false,
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

export const currentLanguage = () => i18n.language as Language;

export function followChosenLanguage() {
  const language = chosenLanguage();
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

usePreferences.subscribe(followChosenLanguage);
