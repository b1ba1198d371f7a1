import { appUrl } from "./webBuild";

export default async function globalSetup(): Promise<void> {
  await appUrl();
}
