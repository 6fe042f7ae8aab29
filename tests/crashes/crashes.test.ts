import { allowCrashReports, recordCrash } from "@/crashes/crashQueue";
import AsyncStorage from "@react-native-async-storage/async-storage";

test("reports are opt-in, bounded, free of the keeper's text, and emptied by opting out", async () => {
  const queued = () => AsyncStorage.getItem("crash-reports");
  await recordCrash(new Error("early"));
  expect(await queued()).toBeNull();
  await allowCrashReports(true);
  for (let n = 0; n < 25; n++) await recordCrash(new Error("Secret\n at Secret (a:1:2)"));
  expect(JSON.parse(await queued())).toHaveLength(20);
  expect(await queued()).not.toMatch(/Secret/);
  await allowCrashReports(false);
  expect(await queued()).toBeNull();
});
