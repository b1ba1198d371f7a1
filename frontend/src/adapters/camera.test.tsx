import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";

import { camera } from "./camera";

jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("./pickerGone", () => ({ pickerGone: async () => {} }));

test("a refused camera is never opened", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await camera.takePhoto()).toBe("denied");
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test("the camera gives its photo, or null when it is cancelled", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValueOnce({ assets: [{ uri: "file:///us.jpg" }] });
  expect(await camera.takePhoto()).toEqual({ uri: "file:///us.jpg", fileName: null });
  launchCameraAsync.mockResolvedValueOnce({ assets: null, canceled: true });
  expect(await camera.takePhoto()).toBeNull();
});
