import { useId, useState, type Ref } from "react";
import { TextInput, View, type StyleProp, type TextInputProps, type TextStyle } from "react-native";

import { useTheme } from "@/hooks/useTheme";
import { i18n } from "@/lib/i18n";

import { Field, useFieldStyles, type FieldProps } from "./Field";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, "style"> {
  /** A unit after the text, such as "%" or "€". */
  suffix?: string;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, error, hint, optional, hideLabel, style, suffix, inputStyle, secureTextEntry, ...input } =
    props;
  const styles = useFieldStyles();
  const { colors, scheme } = useTheme();
  const noteId = useId();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  const browserAria = {
    "aria-invalid": Boolean(error),
    "aria-describedby": error || hint ? noteId : undefined,
  };

  return (
    <Field {...{ label, error, hint, optional, hideLabel, style, noteId }}>
      <View style={[styles.box, Boolean(error) && styles.invalid, isFocused && styles.focused]}>
        <TextInput
          aria-label={label}
          {...browserAria}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...input}
          style={[styles.input, input.multiline && styles.multiline, inputStyle]}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {suffix ? (
          <Text color="secondary" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? "eye-off" : "eye"}
            color="secondary"
            label={i18n.t(isRevealed ? "common.hideTyping" : "common.showTyping")}
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}
