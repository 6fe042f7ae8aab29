import { allowCrashReports, recordCrash, sendCrashes } from "@/crashes/crashQueue";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createServer, request } from "node:http";
import { json } from "node:stream/consumers";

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

test("the queue goes to a configured endpoint, and is dropped silently when that fails", async () => {
  // The presets have no working fetch, so this one speaks HTTP through Node.
  const post = (url, { body, ...options }) =>
    new Promise((resolve, reject) =>
      request(url, { ...options, agent: false }, resolve)
        .on("error", reject)
        .end(body),
    );
  Object.defineProperty(globalThis, "fetch", { value: post, configurable: true });
  const received = [];
  const server = createServer(async (incoming, response) => {
    received.push(await json(incoming));
    response.end();
  });
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));
  const endpoint = `http://127.0.0.1:${(server.address() as any).port}`;

  await allowCrashReports(true);
  await recordCrash(new TypeError("first"));
  await sendCrashes(undefined);
  await sendCrashes(endpoint);
  await new Promise((resolve) => server.close(resolve).closeAllConnections());
  expect(received).toMatchObject([{ reports: [{ kind: "TypeError" }] }]);

  await recordCrash(new Error("second"));
  await sendCrashes(endpoint);
  expect(await AsyncStorage.getItem("crash-reports")).toBeNull();
});
