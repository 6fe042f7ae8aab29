import { useColorScheme } from "react-native";

const LIGHT = {
  ground: "#F1F5F5",
  card: "#FFFFFF",
  rule: "#DAE2E2",
  outline: "#7B8C8A",
  ink: "#102120",
  quiet: "#4F615F",
  accent: "#0B6E6A",
  accentWash: "#DAEEEC",
  onAccent: "#FFFFFF",
  expiry: "#855000",
  expiryWash: "#FFF0D2",
  danger: "#B3261E",
  dangerWash: "#FDE9E7",
  shade: "#E1E3E5",
  scrim: "#0A131499",
  secondKit: "#5B4FC7",
  thirdKit: "#B0367F",
};

const DARK: typeof LIGHT = {
  ground: "#0A1314",
  card: "#162224",
  rule: "#29393C",
  outline: "#66797A",
  ink: "#EAF2F1",
  quiet: "#A0B3B1",
  accent: "#53D1C5",
  accentWash: "#143A39",
  onAccent: "#04211F",
  expiry: "#F6C065",
  expiryWash: "#3A2C10",
  danger: "#FF9C92",
  dangerWash: "#40201D",
  shade: "#363C40",
  scrim: "#000000B3",
  secondKit: "#ABA3FF",
  thirdKit: "#F291CB",
};

export type Palette = typeof LIGHT;
export type Tone = keyof Palette;

export function usePalette(): Palette {
  return useColorScheme() === "dark" ? DARK : LIGHT;
}
