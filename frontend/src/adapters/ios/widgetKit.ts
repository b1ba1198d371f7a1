import { ExtensionStorage } from "@bacons/apple-targets";
import { Paths } from "expo-file-system";

import { APP_GROUP } from "@/constants/appIds";
import type { WidgetHost } from "@/services/WidgetHost";

import { createFileStore } from "../fileStore";

export function createWidgetKit(): WidgetHost {
  const container = Paths.appleSharedContainers[APP_GROUP];
  if (!container) throw new Error(`This build is not signed for the App Group ${APP_GROUP}`);
  return { files: createFileStore(container), reload: async () => ExtensionStorage.reloadWidget() };
}
