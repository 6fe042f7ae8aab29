import type { ChartLayout, Mark } from "@/series/chartLayout";
import type { Point } from "@/series/points";
import { usePalette } from "@/ui/palette";
import { type ReactNode, useEffect, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const KNOB = 18;

/** The nearest in time. Height only decides between readings in the same column. */
function nearestMark(xs: number[], ys: number[], x: number, y: number): number {
  "worklet";
  let nearest = 0;
  let least = Infinity;
  for (let at = 0; at < xs.length; at++) {
    const distance = Math.abs((xs[at] ?? 0) - x) + Math.abs((ys[at] ?? 0) - y) / 200;
    if (distance < least) {
      least = distance;
      nearest = at;
    }
  }
  return nearest;
}

type Props = { layout: ChartLayout; mark: Mark; onScrub: (point: Point) => void };

/** Lies over the drawing and follows the finger on the UI thread. React hears only of a new reading. */
export function ScrubHandle({ layout, mark, onScrub }: Props): ReactNode {
  const palette = usePalette();
  const x = useSharedValue(mark.x);
  const y = useSharedValue(mark.y);
  const dragging = useSharedValue(false);

  useEffect(() => {
    if (dragging.get()) return;
    x.set(mark.x);
    y.set(mark.y);
  }, [mark.x, mark.y, x, y, dragging]);

  const gesture = useMemo(() => {
    const marks = layout.lines.flatMap((line) => line.marks);
    const xs = marks.map((each) => each.x);
    const ys = marks.map((each) => each.y);
    const report = (at: number): void => marks[at] && onScrub(marks[at].point);
    const snap = (touch: { x: number; y: number }): void => {
      "worklet";
      const at = nearestMark(xs, ys, touch.x, touch.y);
      if (x.get() === xs[at] && y.get() === ys[at]) return;
      x.set(xs[at] ?? 0);
      y.set(ys[at] ?? 0);
      scheduleOnRN(report, at);
    };
    const drag = Gesture.Pan()
      .withTestId("scrub")
      // An upright drag scrolls the page, and one from the left edge goes back.
      .activeOffsetX([-6, 6])
      .failOffsetY([-14, 14])
      .hitSlop({ left: -24 })
      .onStart((touch) => {
        dragging.set(true);
        snap(touch);
      })
      .onUpdate(snap)
      .onFinalize(() => dragging.set(false));
    return Gesture.Race(drag, Gesture.Tap().maxDistance(10).onStart(snap));
  }, [layout, onScrub, x, y, dragging]);

  const stem = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));
  const knob = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));
  const { top, bottom } = layout.frame;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="scrub-area" collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View
          style={[styles.stem, { top, height: bottom - top, backgroundColor: palette.ink }, stem]}
        />
        <Animated.View
          style={[styles.knob, { borderColor: palette.ink, backgroundColor: palette.card }, knob]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stem: { position: "absolute", left: -1, width: 2, pointerEvents: "none" },
  knob: {
    position: "absolute",
    left: -KNOB / 2,
    top: -KNOB / 2,
    width: KNOB,
    height: KNOB,
    borderRadius: KNOB / 2,
    borderWidth: 4,
    pointerEvents: "none",
  },
});
