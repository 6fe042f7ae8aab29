import { discardTemporary } from "@/photos/photoFiles";
import { type DraftPhoto, preparePhoto } from "@/photos/preparePhoto";
import { isDiskFull } from "@/storage/failures";
import { Camera, PermissionStatus } from "expo-camera";
import { launchImageLibraryAsync } from "expo-image-picker";
import { useRef, useState } from "react";

const CAMERA_OFF = "Camera access off: use gallery or enable in system settings";
const NO_GALLERY = "The gallery did not open. You can still save the reading without a photo.";
const NO_PHOTO = "That photo could not be used. Try another, or save the reading without one.";
const NO_ROOM = "Storage is full, so the photo could not be added. Free some space and try again.";

type Stage = "closed" | "offered" | "camera" | "preparing";

export type PhotoDraft = {
  photo: DraftPhoto | null;
  stage: Stage;
  problem: string | null;
  /** Shows the camera and the gallery as choices. */
  offer(): Promise<void>;
  openCamera(): Promise<void>;
  openGallery(): Promise<void>;
  accept(uri: Promise<string>): Promise<void>;
  clear(): void;
};

export function usePhotoDraft(): PhotoDraft {
  const [photo, setPhoto] = useState<DraftPhoto | null>(null);
  const [stage, setStage] = useState<Stage>("closed");
  const [problem, setProblem] = useState<string | null>(null);
  const turn = useRef(0);

  function show(next: Stage, complaint: string | null = null): void {
    turn.current++;
    setStage(next);
    setProblem(complaint);
  }

  /** Makes a test for whether the keeper has cancelled or moved on, while a photo was on its way. */
  function watch(): () => boolean {
    const began = turn.current;
    return () => began !== turn.current;
  }

  async function accept(pending: Promise<string>): Promise<void> {
    let abandoned = watch();
    try {
      const uri = await pending;
      if (abandoned()) return await discardTemporary(uri);
      show("preparing");
      abandoned = watch();
      const prepared = await preparePhoto(uri);
      if (abandoned()) return;
      setPhoto(prepared);
      show("closed");
    } catch (error) {
      if (!abandoned()) show("offered", isDiskFull(error) ? NO_ROOM : NO_PHOTO);
    }
  }

  return {
    photo,
    stage,
    problem,
    accept,
    async offer() {
      const known = await Camera.getCameraPermissionsAsync().catch(() => null);
      show("offered", known?.status === PermissionStatus.DENIED ? CAMERA_OFF : null);
    },
    async openCamera() {
      const answer = await Camera.requestCameraPermissionsAsync().catch(() => null);
      if (answer?.granted) show("camera");
      else show("offered", CAMERA_OFF);
    },
    async openGallery() {
      // iOS may download the photo after its picker has closed. Save waits for it.
      show("preparing");
      const abandoned = watch();
      // The system picker hands over one photo, and needs no permission for that.
      const picked = await launchImageLibraryAsync({ mediaTypes: ["images"] }).catch(() => null);
      const uri = picked?.assets?.[0]?.uri;
      if (abandoned()) await discardTemporary(uri ?? "");
      else if (uri) await accept(Promise.resolve(uri));
      else show("offered", picked ? problem : NO_GALLERY);
    },
    clear() {
      setPhoto(null);
      show("closed");
    },
  };
}
