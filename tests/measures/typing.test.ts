import { formatSigned } from "@/measures/numbers";
import { typedExpiry } from "@/measures/typedDates";
import { asTyped, typedNumber } from "@/measures/typedNumbers";
import fc from "fast-check";

test("either decimal mark is read, and anything unclear is refused", () => {
  expect([" 0,48 ", "0.48", "0,125"].map((text) => typedNumber.parse(text))).toEqual([
    0.48, 0.48, 0.125,
  ]);
  for (const text of ["", "8 drops", "1e3", "1,200"])
    expect(typedNumber.safeParse(text).success).toBe(false);
});

test("a number put in a field reads back the same", () => {
  fc.assert(
    fc.property(fc.integer(), (n) => expect(typedNumber.parse(asTyped(n / 1e4))).toBe(n / 1e4)),
  );
});

test("a month and year means its last day, and an ambiguous date is refused", () => {
  for (const text of ["02/2028", "2028-02", "Feb 2028", "29.2.2028"])
    expect(typedExpiry.parse(text)).toBe("2028-02-29");
  for (const text of ["01/02/2028", "2027-02-29", "13/2028"])
    expect(typedExpiry.safeParse(text).success).toBe(false);
});

test("zero never has a sign", () => {
  expect([-0.001, 0.5].map((step) => formatSigned(step, 2))).toEqual(["0.00", "+0.50"]);
});
