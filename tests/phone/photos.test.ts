import { photoSize, readPhoto } from "@/photos/photoFiles";
import { Camera } from "expo-camera";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { act, screen } from "expo-router/testing-library";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { FIVE, seed } from "../acceptance/checks";
import { keeper, openApp } from "../support/keeper";
import { sqlite } from "../support/nativeSqlite";

// These stand-ins give the results that the installed Swift and Kotlin sources give.
const mockShoot = jest.fn();
jest.mock("expo-camera", () => {
  const { useEffect, useImperativeHandle } = jest.requireActual("react");
  return {
    PermissionStatus: { DENIED: "denied" },
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
    CameraView({ ref, onCameraReady }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: mockShoot }));
      useEffect(onCameraReady, []); // eslint-disable-line react-hooks/exhaustive-deps
      return null;
    },
  };
});
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn() },
}));

function cached(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file;
}

/** A 3000 by 4000 picture, which is saved as the text of its size. */
function picture({ width, height } = { width: 3000, height: 4000 }) {
  const saveAsync = async () => ({ uri: cached("out.jpg", `${width}x${height}`).uri, base64: "" });
  const release = () => {};
  return {
    release,
    resize: picture,
    renderAsync: async () => ({ width, height, release, saveAsync }),
  };
}

function allowCamera(status) {
  for (const ask of [Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync]) {
    (ask as any).mockResolvedValue({ status, granted: status === "granted" });
  }
}

function later(mock) {
  const outcome: any = {};
  mock.mockReturnValue(
    new Promise((resolve, reject) => Object.assign(outcome, { resolve, reject })),
  );
  return outcome;
}

const gallery = launchImageLibraryAsync as any;
const photoNames = () =>
  sqlite.db.prepare("SELECT photoPath FROM readings WHERE rawCount = 20").pluck().all();

async function save() {
  await keeper.tap("Save");
  await keeper.see(/^Saved/);
}

beforeEach(async () => {
  (ImageManipulator.manipulate as any).mockImplementation(() => picture());
  allowCamera("granted");
  await openApp();
  await seed(keeper, [["mine"]], FIVE);
  await keeper.go("/log");
  await keeper.type("Count", "20");
});

test("checks 5 and 10: a shot is cut to 1600 px, shows on the scrub card, and goes with its reading", async () => {
  const shot = cached("shot.jpg", "raw");
  mockShoot.mockResolvedValue({ uri: shot.uri });
  for (const button of ["Add photo", "Camera", "Capture"]) await keeper.tap(button);
  await keeper.see("Remove photo");
  await save();
  const [name] = photoNames();
  expect(Buffer.from(await readPhoto(name)).toString()).toBe("1200x1600");
  expect([shot.exists, new File(Paths.cache, "out.jpg").exists]).toEqual([false, false]);

  await keeper.go("/tanks/t/alkalinity");
  await keeper.see("6 of 6");
  const dragTo = (x) =>
    act(async () =>
      fireGestureHandler(getByGestureTestId("scrub"), [
        { state: State.BEGAN, x: 300, y: 100 },
        { state: State.ACTIVE, x, y: 100 },
        { state: State.END, x, y: 100 },
      ]),
    );
  await dragTo(0);
  await keeper.see("1 of 6");
  expect(screen.queryByLabelText("Photo of the test")).toBeNull();
  await dragTo(2000);
  await screen.findByLabelText("Photo of the test");
  expect(screen.getByTestId("scrub-card")).toHaveTextContent(/20 drops.*lot L0/);

  await keeper.tap(/^10\.0 dKH/);
  await keeper.tap("Delete reading");
  await keeper.answer("Delete");
  await keeper.see("5 of 5");
  expect(await photoSize(name)).toBeNull();
  await keeper.go("/shelf");
  await keeper.see(/^5\/50 used/);
});

test("check 8: with the camera denied and no gallery, the reading saves without a photo", async () => {
  allowCamera("denied");
  await keeper.tap("Add photo");
  await keeper.see("Camera access off: use gallery or enable in system settings");
  gallery.mockRejectedValue(new Error("Failed to pick"));
  await keeper.tap("Gallery");
  await keeper.see(/^The gallery did not open/);
  await save();
  expect(photoNames()).toEqual([null]);
});

test("Save waits for a photo that the gallery is still downloading, but not for a cancelled one", async () => {
  const saveButton = () => screen.getByRole("button", { name: "Save" });
  await keeper.tap("Add photo");
  gallery.mockResolvedValue({ canceled: true, assets: null });
  await keeper.tap("Gallery");
  expect(saveButton()).toBeEnabled();

  const download = later(gallery);
  await keeper.tap("Gallery");
  expect(saveButton()).toBeDisabled();
  await act(async () => download.resolve({ assets: [{ uri: cached("cloud.heic", "raw").uri }] }));
  await keeper.see("Remove photo");
  await save();
  expect(photoNames()).toEqual([expect.stringMatching(/\.jpg$/)]);
});

// Android finishes the shot after its view has gone, and iOS rejects it.
test.each(["resolve", "reject"])("a shot cancelled in mid-capture is dropped (%s)", async (how) => {
  const capture = later(mockShoot);
  for (const button of ["Add photo", "Camera", "Capture", "Cancel"]) await keeper.tap(button);
  const shot = cached("late.jpg", "raw");
  await act(async () => capture[how]({ uri: shot.uri }));
  expect(screen.queryByText(/Remove photo|could not be used/)).toBeNull();
  expect(shot.exists).toBe(how === "reject");
  await save();
  expect(photoNames()).toEqual([null]);
});

test("with no room for the photo nothing is saved, and the form is kept for another try", async () => {
  gallery.mockResolvedValue({ assets: [{ uri: cached("picked.jpg", "raw").uri }] });
  for (const button of ["Add photo", "Gallery"]) await keeper.tap(button);
  await keeper.see("Remove photo");
  jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
    throw new Error("write failed: ENOSPC (No space left on device)");
  });
  await keeper.tap("Save");
  await keeper.see(/^Storage is full/);
  expect(photoNames()).toEqual([]);
  await keeper.holds("Count", "20");
  await save();
  expect(await photoSize(photoNames()[0])).toBeGreaterThan(0);
});
