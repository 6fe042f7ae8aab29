import { asParameter } from "@/measures/parameters";
import type { LogWish } from "@/readings/logChoices";
import { useFocusEffect, useLocalSearchParams, useNavigation } from "expo-router";
import type { BottomTabNavigationProp } from "expo-router/js-tabs";
import { useCallback, useEffect, useState } from "react";

type Link = Partial<Record<"tank" | "parameter" | "besides", string>>;

const NO_LINK: Link = { tank: undefined, parameter: undefined, besides: undefined };

function useLogNavigation(): BottomTabNavigationProp<{ log: Link }> {
  return useNavigation();
}

export function useTabPress(listener: () => void): void {
  const navigation = useLogNavigation();
  useEffect(() => navigation.addListener("tabPress", listener));
}

/** The Log screen's selection, which a link can set. */
export function useLogWish(): [LogWish, (wish: LogWish) => void] {
  const navigation = useLogNavigation();
  const { tank, parameter, besides } = useLocalSearchParams<Link>();
  const [wish, setWish] = useState<LogWish>({});

  const link = [tank, parameter, besides].join();
  const [followed, setFollowed] = useState<string>();
  if (link !== followed) {
    setFollowed(link);
    if (tank || parameter) setWish({ tank, parameter: asParameter(parameter), besides });
  }
  // Forgotten on leaving, so that the same link works a second time.
  useFocusEffect(useCallback(() => () => navigation.setParams(NO_LINK), [navigation]));

  return [wish, setWish];
}
