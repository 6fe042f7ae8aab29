/** In the order of a test round. */
export const PARAMETERS = [
  "alkalinity",
  "calcium",
  "magnesium",
  "nitrate",
  "phosphate",
  "ammonia",
  "nitrite",
  "ph",
  "potassium",
  "strontium",
  "iodine",
  "silicate",
] as const;

export type Parameter = (typeof PARAMETERS)[number];

/** The five that every reef is tested for. */
export const CORE_PARAMETERS: readonly Parameter[] = PARAMETERS.slice(0, 5);

export function parameterName(parameter: Parameter): string {
  return parameter === "ph" ? "pH" : parameter.charAt(0).toUpperCase() + parameter.slice(1);
}

export function asParameter(text: string | undefined): Parameter | undefined {
  return PARAMETERS.find((parameter) => parameter === text);
}
