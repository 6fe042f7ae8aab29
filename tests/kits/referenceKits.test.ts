import { conversionOf } from "@/kits/conversion";
import { kitProblem } from "@/kits/kit";
import { REFERENCE_KITS } from "@/kits/referenceKits";
import { workedExample } from "@/kits/wording";

test("a shipped kit keeps its id and conversion: a fix ships under a new id", () => {
  expect(
    REFERENCE_KITS.map((kit) => `${kit.id} ${kit.unit} ${JSON.stringify(conversionOf(kit))}`),
  ).toMatchSnapshot();
});

test("every reference kit obeys the kit rules", () => {
  expect(REFERENCE_KITS.map(kitProblem)).toEqual(Array(30).fill(null));
  expect(workedExample(REFERENCE_KITS.find(({ id }) => id === "salifert-kh"))).toBe(
    "0.48 ml left = 8.0 dKH",
  );
});
