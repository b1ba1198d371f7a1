// expo-camera's own scanner is ML Kit, which reports to Google. So Android reads stills instead.
import { CameraView } from "expo-camera";
import { File } from "expo-file-system";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import type { QrReader, ViewfinderProps } from "@/services/QrReader";

import { cameraQr } from "../cameraQr";
import { log } from "../log";
import { findQrCode } from "./images";

/** Lets the camera's picture move and focus between two stills. */
const PAUSE_MS = 400;

async function readStill(camera: CameraView): Promise<string | null> {
  const { uri } = await camera.takePictureAsync({ shutterSound: false });
  return findQrCode(uri).finally(() => new File(uri).delete());
}

function Viewfinder({ onRead }: ViewfinderProps): ReactElement {
  const camera = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const report = useEffectEvent(onRead);

  useEffect(() => {
    let isLooking = isReady;
    async function look(): Promise<void> {
      if (!isLooking || !camera.current) return;
      try {
        const text = await readStill(camera.current);
        if (text && isLooking) report(text);
      } catch (error) {
        log.error("A camera still couldn't be read", error);
      }
      setTimeout(() => void look(), PAUSE_MS);
    }
    void look();
    return () => {
      isLooking = false;
    };
  }, [isReady]);

  return (
    <CameraView
      ref={camera}
      pictureSize="1280x960"
      animateShutter={false}
      onCameraReady={() => setIsReady(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const stillsQr: QrReader = {
  ...cameraQr,
  Viewfinder,
  readImage: findQrCode,
};
