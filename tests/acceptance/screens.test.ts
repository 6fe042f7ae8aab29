import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { router } from "expo-router";
import { act, fireEvent, renderRouter, screen, waitFor } from "expo-router/testing-library";
import { Alert } from "react-native";
import { CHECKS } from "./checks";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const PATIENCE = { timeout: 8000 };
const alert = jest.spyOn(Alert, "alert").mockImplementation(() => {});
const fetched = jest.fn();

const keeper = {
  go: (path) => act(async () => router.navigate(path)),
  async tap(name) {
    const [button] = await screen.findAllByRole("button", { name }, PATIENCE);
    await act(async () => void fireEvent.press(button));
  },
  type: async (label, text) =>
    fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text),
  pick: async (name) => fireEvent.press(await screen.findByRole("radio", { name }, PATIENCE)),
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
  async importFile(text) {
    const file = new File(Paths.cache, "picked.json");
    file.write(text);
    (getDocumentAsync as any).mockResolvedValue({ assets: [{ uri: file.uri, size: text.length }] });
    await keeper.tap("Import");
  },
};

test.each(Object.keys(CHECKS))("%s", async (name) => {
  alert.mockClear();
  Object.defineProperty(globalThis, "fetch", { value: fetched, configurable: true });
  renderRouter("./src/app");
  await keeper.see("No tanks yet");
  await CHECKS[name](keeper);
  expect(fetched).not.toHaveBeenCalled();
});
