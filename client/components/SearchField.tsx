import { useState, type Ref } from "react";
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from "react-native";

import { space } from "@/constants/theme";
import { makeStyles, useTheme } from "@/hooks/useTheme";
import { i18n } from "@/lib/i18n";

import { useFieldStyles } from "./Field";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

interface SearchFieldProps extends Omit<TextInputProps, "style"> {
  /** Also the placeholder, unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, style, ...input }: SearchFieldProps) {
  const field = useFieldStyles();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[field.box, styles.box, isFocused && field.focused, style]}>
      <Icon name="search" color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        keyboardAppearance={scheme}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={field.input}
        {...input}
      />
      {input.value !== "" && (
        <IconButton
          icon="x"
          color="secondary"
          label={i18n.t("common.clearSearch")}
          onPress={() => input.onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: { paddingLeft: space.md, backgroundColor: colors.inset },
}));
