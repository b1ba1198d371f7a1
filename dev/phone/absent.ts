import { CloudError, type CloudStore } from "@/services/CloudStore";

const off = (): Promise<never> => Promise.reject(new CloudError("off"));

export const noCloud: CloudStore = {
  name: "iCloud",
  status: async () => ({ state: "off" }),
  turnOn: async () => undefined,
  onChange: () => () => undefined,
  put: off,
  get: off,
  list: off,
  remove: off,
  createSpace: off,
  openSpace: off,
  closeSpace: off,
};
