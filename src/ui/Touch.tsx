import type { ReactNode, Ref } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle>; ref?: Ref<View> };

/** Anything that can be tapped: big enough for a thumb, and dimmed while pressed. */
export function Touch({ style, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: 44, minWidth: 44 },
  dimmed: { opacity: 0.55 },
});
