import { placeHairlines } from "@/series/hairlines";
import { LABEL_CHARACTER } from "@/series/plot";
import fc from "fast-check";

const TEXT = "+0.50 dKH, n=3/3";
const HALF = (TEXT.length * LABEL_CHARACTER) / 2 - 1e-6;
const place = (xs: number[]) =>
  placeHairlines(
    xs,
    { top: 46, right: 350 },
    (x) => x,
    () => TEXT,
  );

test("three changes in the later half of a phone's chart each get their label", () => {
  expect(place([165, 262, 335]).labels).toHaveLength(3);
});

test("a label stands over its own line, and meets no other label or line", () => {
  const xs = fc.uniqueArray(fc.integer({ min: 50, max: 338 }), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(xs, (unsorted) => {
      const { hairlines, labels } = place(unsorted.sort((a, b) => a - b));
      const labelled = hairlines.filter(({ top }) => top < 46);
      expect(labelled[0].x).toBe(unsorted.at(-1));
      for (const [at, { x, y }] of labels.entries()) {
        expect(x - HALF >= 0 && x + HALF <= 350).toBe(true);
        expect(Math.abs(labelled[at].x - x)).toBeLessThan(HALF + 0.001);
        expect(
          labels.filter((other) => other.y === y && Math.abs(other.x - x) < 2 * HALF),
        ).toHaveLength(1);
        expect(hairlines.filter((line) => line.top < y && Math.abs(line.x - x) < HALF)).toEqual([]);
      }
    }),
  );
});
