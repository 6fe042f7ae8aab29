import { Glyph, type GlyphName } from "@/ui/Glyph";
import { Across } from "@/ui/layout";
import type { Tone } from "@/ui/palette";
import { Touch } from "@/ui/Touch";
import { Aside, Txt } from "@/ui/Txt";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type Props = {
  title: string;
  /** The key figure, in bold. */
  value?: string;
  detail?: string;
  onPress?: () => void;
  /** Makes the row an action with this icon, where otherwise it leads somewhere. */
  glyph?: GlyphName;
  /** Makes the row a checkbox. */
  checked?: boolean;
  tone?: Tone;
  disabled?: boolean;
  children?: ReactNode;
};

export function Row(props: Props): ReactNode {
  const { title, value, detail, onPress, glyph, checked, tone, disabled, children } = props;
  const isCheckbox = checked !== undefined;
  const content = (
    <>
      {glyph && <Glyph name={glyph} tone={tone} />}
      {isCheckbox && <Glyph name={checked ? "checkbox" : "square-outline"} />}
      <View style={styles.text}>
        <Across gap={0} style={styles.line}>
          <Txt tone={tone ?? (glyph ? "accent" : "ink")}>{title}</Txt>
          {value !== undefined && (
            <Txt bold style={styles.value}>
              {value}
            </Txt>
          )}
        </Across>
        {detail !== undefined && <Aside>{detail}</Aside>}
        {children}
      </View>
      {onPress && !glyph && !isCheckbox && (
        <Glyph name="chevron-forward" size={18} tone="outline" />
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touch
      role={isCheckbox ? "checkbox" : "button"}
      aria-checked={checked}
      onPress={onPress}
      disabled={disabled}
      style={styles.row}
    >
      {content}
    </Touch>
  );
}

type FactProps = { label: string; tone?: Tone; children: string };

export function Fact({ label, tone, children }: FactProps): ReactNode {
  return (
    <Across gap={0} accessible style={[styles.row, styles.line]}>
      <Txt tone="quiet">{label}</Txt>
      <Txt tone={tone}>{children}</Txt>
    </Across>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: 12,
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  text: { flex: 1, gap: 3 },
  line: { justifyContent: "space-between", columnGap: 12 },
  value: { fontVariant: ["tabular-nums"] },
});
