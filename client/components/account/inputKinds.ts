import type { TextInputProps } from "react-native";

export const verbatimInput = { autoCapitalize: "none", autoCorrect: false } satisfies TextInputProps;

export const emailInput = {
  ...verbatimInput,
  inputMode: "email",
  autoComplete: "email",
} satisfies TextInputProps;

export const passwordInput = {
  ...verbatimInput,
  secureTextEntry: true,
  autoComplete: "current-password",
} satisfies TextInputProps;

export const newPasswordInput = { ...passwordInput, autoComplete: "new-password" } satisfies TextInputProps;
