import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { router } from "expo-router";
import { act, fireEvent, renderRouter, screen, waitFor } from "expo-router/testing-library";
import { runInThisContext } from "node:vm";
import { Alert, View } from "react-native";

const PATIENCE = { timeout: 8000 };
const alert = jest.spyOn(Alert, "alert").mockImplementation(() => {});

// A dropdown opens once it knows where its button is.
(View as any).prototype.measureInWindow = (tell) => tell(16, 100, 170, 56);

// Jest gives a test a copy of the environment, and the clock follows the real one.
const realEnv = runInThisContext("process.env");
afterEach(() => {
  if (process.env.TZ) realEnv.TZ = process.env.TZ;
  else delete realEnv.TZ;
  jest.useRealTimers();
});

async function press(role, name) {
  const [control] = await screen.findAllByRole(role, { name }, PATIENCE);
  await act(async () => void fireEvent.press(control));
}

/** Works the screens under Jest. e2e/keeper.ts does the same in a browser. */
export const keeper = {
  go: (path) => act(async () => router.navigate(path)),
  tap: (name) => press("button", name),
  type: async (label, text) =>
    fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text),
  pick: (name) => press("radio", name),
  see: (text) => screen.findAllByText(text, {}, PATIENCE),
  seeId: (id) => screen.findByTestId(id, {}, PATIENCE),
  gone: (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0), PATIENCE),
  holds: async (label, text) =>
    expect((await screen.findByLabelText(label, {}, PATIENCE)).props.value).toBe(text),
  async answer(text) {
    const button = () => alert.mock.lastCall?.[2].find((each) => each.text === text);
    await waitFor(() => expect(button()).toBeDefined(), PATIENCE);
    await act(async () => button().onPress());
  },
  async travel(zone, instant) {
    realEnv.TZ = zone;
    jest.setSystemTime(new Date(instant));
  },
  async importFile(text) {
    const file = new File(Paths.cache, "picked.json");
    file.write(text);
    (getDocumentAsync as any).mockResolvedValue({ assets: [{ uri: file.uri, size: text.length }] });
    await keeper.tap("Import");
  },
};

/** Starts the app on an empty log. */
export async function openApp() {
  alert.mockClear();
  renderRouter("./src/app");
  await keeper.see("No tanks yet");
}
