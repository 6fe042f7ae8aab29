import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync } from "expo-font";

export const REGULAR = "InterRegular";
export const SEMIBOLD = "InterSemiBold";

export function loadFonts(): Promise<void> {
  return loadAsync({
    [REGULAR]: Inter_400Regular,
    [SEMIBOLD]: Inter_600SemiBold,
    ...Ionicons.font,
  });
}
