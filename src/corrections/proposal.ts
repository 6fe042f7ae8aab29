import type { Scope } from "@/corrections/scope";
import {
  type Conversion,
  type CountRange,
  conversionOf,
  countProblem,
  deriveValue,
  nearestCount,
  sameConversion,
} from "@/kits/conversion";
import { type Kit, conversionProblem, kitProblem } from "@/kits/kit";
import { formatCount } from "@/kits/wording";
import { formatFigure, tidy } from "@/measures/numbers";
import { sum } from "d3-array";

export type Bounds = Pick<CountRange, "minCount" | "maxCount">;

/** A change that has passed every check, ready to preview and to apply. */
export type Proposal = { scope: Scope; target: Kit; readingCount: number };

export type Verdict =
  { proposal: Proposal; problem?: never } | { proposal?: never; problem: string };

function storedCounts({ tanks }: Scope): number[] {
  return [...new Set(tanks.flatMap(({ counts }) => [...counts.keys()]))];
}

function accept(scope: Scope, target: Kit): Verdict {
  return {
    proposal: { scope, target, readingCount: sum(scope.tanks, (tank) => tank.readingCount) },
  };
}

/** A card is read from end to end. A linear kit gives up the counts that would now be negative. */
function boundsFor(kit: Kit): Bounds {
  const { colourSteps: card, minCount, maxCount, stepIncrement, factorPerStep } = kit;
  if (card) return { minCount: card[0]?.step ?? minCount, maxCount: card.at(-1)?.step ?? maxCount };

  const atZero = nearestCount(kit, -kit.offset / factorPerStep);
  const inward = Math.sign(factorPerStep) * stepIncrement;
  const edge = deriveValue(kit, atZero) < 0 ? tidy(atZero + inward) : atZero;
  return {
    minCount: factorPerStep > 0 && deriveValue(kit, minCount) < 0 ? edge : minCount,
    maxCount: factorPerStep < 0 && deriveValue(kit, maxCount) < 0 ? edge : maxCount,
  };
}

/** `earlier` is the range that a restored conversion had, which comes back with it. */
export function proposeConversion(scope: Scope, conversion: Conversion, earlier?: Bounds): Verdict {
  const { source, destination } = scope;
  if (scope.bottles.length === 0 && !(scope.whole && scope.kind === "correct")) {
    const problem = scope.whole
      ? "No bottle uses this kit. Duplicate it as custom instead."
      : "Choose a bottle.";
    return { problem };
  }
  if (sameConversion(source, conversion)) return { problem: "This is the conversion in use now." };
  const unusable = conversionProblem(conversion);
  if (unusable) return { problem: unusable.message };

  const converted: Kit = {
    ...destination,
    ...conversionOf(conversion),
    minCount: Math.min(source.minCount, earlier?.minCount ?? Infinity),
    maxCount: Math.max(source.maxCount, earlier?.maxCount ?? -Infinity),
    revision: source.revision + 1,
  };
  for (const count of storedCounts(scope)) {
    const value = deriveValue(converted, count);
    const stored = formatCount(source, count);
    if (Number.isNaN(value))
      return { problem: `A reading uses ${stored}, so that step cannot be removed.` };
    if (value < 0) {
      return {
        problem: `A reading of ${stored} would be negative: ${formatFigure(value)} ${source.unit}.`,
      };
    }
  }
  const target = { ...converted, ...boundsFor(converted) };
  if (target.minCount > target.maxCount)
    return { problem: "Every count would give a negative value." };
  const broken = kitProblem(target);
  return broken ? { problem: broken.message } : accept(scope, target);
}

export function canTakeBottlesOf(source: Kit, other: Kit): boolean {
  return (
    other.id !== source.id &&
    other.parameter === source.parameter &&
    other.countKind === source.countKind
  );
}

export function proposeMove(scope: Scope): Verdict {
  const { source, destination } = scope;
  if (scope.bottles.length === 0)
    return { problem: `That bottle is no longer filed under ${source.name}.` };
  if (!canTakeBottlesOf(source, destination)) {
    return { problem: "A bottle moves only to another kit of the same parameter and count kind." };
  }
  for (const count of storedCounts(scope)) {
    const problem = countProblem(destination, count);
    if (problem) {
      const stored = formatCount(source, count);
      return {
        problem: `A reading of ${stored} has no meaning for ${destination.name}. ${problem}`,
      };
    }
  }
  return accept(scope, destination);
}
