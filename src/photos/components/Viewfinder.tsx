import { Viewer } from "@/photos/components/Viewer";
import { Pill } from "@/ui/Pill";
import { CameraView } from "expo-camera";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet } from "react-native";

type Props = {
  /** Gives the address of the photo, once the camera has finished with it. */
  onShot: (uri: Promise<string>) => void;
  onClose: () => void;
};

export function Viewfinder({ onShot, onClose }: Props): ReactNode {
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);

  function shoot(): void {
    if (!camera.current) return;
    setReady(false);
    onShot(camera.current.takePictureAsync({ exif: false }).then(({ uri }) => uri));
  }

  return (
    <Viewer
      label="Camera"
      onClose={onClose}
      buttons={
        <>
          <Pill label="Capture" glyph="camera" disabled={!ready} onPress={shoot} />
          <Pill label="Cancel" look="soft" onPress={onClose} />
        </>
      }
    >
      <CameraView
        ref={camera}
        facing="back"
        style={StyleSheet.absoluteFill}
        onCameraReady={() => setReady(true)}
        onMountError={({ message }) => onShot(Promise.reject(new Error(message)))}
      />
    </Viewer>
  );
}
