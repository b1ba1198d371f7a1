import { File } from "expo-file-system";
import { Platform } from "react-native";

import { documents } from "./documents";
import { pickImages } from "./pickImages";

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: "file:///us.jpg" }] }),
}));
jest.useFakeTimers();

test.each([
  ["photo", () => pickImages(1)],
  ["file", () => documents.pick()],
])("only on an iPhone does the %s picker's answer wait until it has slid away", async (_, pick) => {
  jest.spyOn(File, "pickFileAsync").mockResolvedValue({ result: null, canceled: true });
  const onAnswer = jest.fn();
  void pick().then(onAnswer);
  await jest.advanceTimersByTimeAsync(500);
  expect(onAnswer).toHaveBeenCalledTimes(Platform.OS === "ios" ? 0 : 1);
  await jest.advanceTimersByTimeAsync(200);
  expect(onAnswer).toHaveBeenCalledTimes(1);
});
