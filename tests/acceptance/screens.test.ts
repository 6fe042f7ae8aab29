import { keeper, openApp } from "../support/keeper";
import { CHECKS } from "./checks";

test.each(Object.keys(CHECKS))("%s", async (name) => {
  const fetched = jest.fn();
  Object.defineProperty(globalThis, "fetch", { value: fetched, configurable: true });
  await openApp();
  await CHECKS[name](keeper);
  expect(fetched).not.toHaveBeenCalled();
});
