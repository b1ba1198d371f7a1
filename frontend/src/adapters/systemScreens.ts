import type { Services } from "@/services/Services";

/** How long Android may take to show its sheet for sharing text, after answering the call. */
const SHARE_SHEET_MS = 1000;

/**
 * On Android a picker, the camera, a share sheet, a permission dialog and Google's consent screen
 * each pause the app, just as leaving it does. This counts the calls that open one, to tell the
 * two apart.
 */
export function withSystemScreens(services: Services): Services {
  if (services.device.platform !== "android") return services;
  const { cloud, documents, lifecycle, notifications, photoLibrary, qr, rating, shareSheet } =
    services;
  const { chooseAccount } = cloud;
  let open = 0;

  function counted<Result>(call: () => Promise<Result>): Promise<Result> {
    open += 1;
    return call().finally(() => (open -= 1));
  }

  function untilPaused(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(finish, SHARE_SHEET_MS);
      const unsubscribe = lifecycle.onChange(finish);
      function finish(): void {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
    });
  }

  return {
    ...services,
    lifecycle: { ...lifecycle, hasSystemScreenOpen: () => open > 0 },
    camera: { ...services.camera, takePhoto: () => counted(() => services.camera.takePhoto()) },
    cloud: {
      ...cloud,
      turnOn: () => counted(() => cloud.turnOn()),
      chooseAccount: chooseAccount && (() => counted(chooseAccount)),
    },
    documents: {
      ...documents,
      pick: () => counted(() => documents.pick()),
      async create(name, mimeType) {
        const file = await documents.create(name, mimeType);
        return { ...file, share: () => counted(() => file.share()) };
      },
    },
    notifications: {
      ...notifications,
      requestPermission: () => counted(() => notifications.requestPermission()),
    },
    photoLibrary: {
      ...photoLibrary,
      pick: (limit) => counted(() => photoLibrary.pick(limit)),
      save: (uri) => counted(() => photoLibrary.save(uri)),
    },
    qr: { ...qr, requestCamera: () => counted(() => qr.requestCamera()) },
    rating: { request: () => counted(() => rating.request()) },
    shareSheet: {
      ...shareSheet,
      shareImage: (uri) => counted(() => shareSheet.shareImage(uri)),
      shareText(text) {
        void counted(untilPaused);
        return shareSheet.shareText(text);
      },
    },
  };
}
