import { Glyph } from "@/ui/Glyph";
import { RADIUS } from "@/ui/layout";
import { nameDialogAround } from "@/ui/nameDialog";
import { usePalette } from "@/ui/palette";
import { Touch } from "@/ui/Touch";
import { Aside, Txt } from "@/ui/Txt";
import { type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Dropdown, type IDropdownRef } from "react-native-element-dropdown";

type Option<Value> = { value: Value; label: string };

type Props<Value> = {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A dropdown. The library's own button and rows have no role, so these are drawn inside them. */
export function Picker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const palette = usePalette();
  const dropdown = useRef<IDropdownRef>(null);
  const chosen = options.find((option) => option.value === value)?.label;

  function choose(option: Option<Value>): void {
    dropdown.current?.close();
    onChange(option.value);
  }

  return (
    <Dropdown
      ref={dropdown}
      data={options}
      value={value}
      labelField="label"
      valueField="value"
      onChange={choose}
      autoScroll={false}
      inverted={false}
      activeColor={palette.accentWash}
      selectedTextStyle={styles.hidden}
      placeholderStyle={styles.hidden}
      containerStyle={[
        styles.menu,
        { backgroundColor: palette.card, borderColor: palette.outline },
      ]}
      flatListProps={{ role: "radiogroup", accessibilityLabel: label, initialNumToRender: 20 }}
      renderRightIcon={() => null}
      renderLeftIcon={() => (
        <Touch
          aria-label={`${label}: ${chosen}`}
          onPress={() => dropdown.current?.open()}
          style={[styles.row, styles.button, { backgroundColor: palette.card }]}
        >
          <View style={styles.text}>
            <Aside>{label}</Aside>
            <Txt bold>{chosen}</Txt>
          </View>
          <Glyph name="chevron-down" size={18} />
        </Touch>
      )}
      renderItem={(option: Option<Value>) => (
        <Touch
          ref={(row) => nameDialogAround(row, label)}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => choose(option)}
          style={styles.row}
        >
          <Txt style={styles.text}>{option.label}</Txt>
          {option.value === value && <Glyph name="checkmark" size={18} />}
        </Touch>
      )}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { display: "none" },
  menu: { borderRadius: RADIUS, borderWidth: 1, overflow: "hidden" },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  button: { flex: 1, borderRadius: RADIUS },
  text: { flex: 1 },
});
