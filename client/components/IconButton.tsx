import { radius, size, type ColorName } from "@/constants/theme";
import { makeStyles } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  label: string;
  color?: ColorName;
  variant?: "plain" | "filled" | "accent";
  /** 48 across rather than 44, for patients' screens. */
  large?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  variant = "plain",
  large,
  style,
  ...rest
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], large && styles.large, style]}
      {...rest}
    >
      <Icon name={icon} size={large ? size.tabIcon : 22} color={variant === "accent" ? "onAccent" : color} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  large: { width: size.field, height: size.field },
  plain: {},
  filled: { backgroundColor: colors.inset },
  accent: { backgroundColor: colors.accent },
}));
