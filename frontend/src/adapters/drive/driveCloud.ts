import { Problem } from "@/domain/Problem";
import { msg, translator } from "@/locales";
import { CloudError, type CloudStore, type Space, type SpaceAddress } from "@/services/CloudStore";

import { addressOf, folderAt, type Linked } from "./address";
import { DRIVE_SCOPES } from "./DriveAuthorization";
import { DriveClient, type DriveSettings } from "./DriveClient";
import { DriveFolder } from "./DriveFolder";
import { DriveRefusal } from "./DriveRefusal";
import { deleteFile, FILES } from "./files";

const ANYONE_WITH_THE_LINK = { type: "anyone", role: "reader", allowFileDiscovery: false };
const LINKS_FORBIDDEN = ["invalidSharingRequest", "publishOutNotPermitted"];

/**
 * The private space is the app's hidden folder, which Drive won't share. So in a shared space each
 * member writes a folder of their own, and the partner reads it by its link.
 */
export function createDriveCloud(settings: DriveSettings): CloudStore {
  const client = new DriveClient(settings);
  const folderOf = (space: Space): DriveFolder =>
    new DriveFolder(client, space === "private" ? undefined : folderAt(space.address));

  return {
    name: "Google Drive",
    async status() {
      try {
        return { state: "on", account: await client.account() };
      } catch (error) {
        if (error instanceof CloudError && error.failure === "off") return { state: "off" };
        throw error;
      }
    },
    turnOn: () => settings.authorization.ask(DRIVE_SCOPES),
    chooseAccount: async () => void (await settings.authorization.chooseAccount(DRIVE_SCOPES)),
    put: async (space, ...item) => folderOf(space).put(...item),
    get: async (space, ...item) => folderOf(space).get(...item),
    stat: async (space, ...item) => folderOf(space).stat(...item),
    list: async (space) => folderOf(space).list(),
    remove: async (space, ...item) => folderOf(space).remove(...item),
    createSpace: () => createSharedFolder(client, settings.locale()),
    reserveAddress: () => createSharedFolder(client, settings.locale()),
    openSpace: async (address) => folderOf({ address }).assertExists(),
    closeSpace: async (address) => deleteFile(client, folderAt(address).id),
  };
}

async function createSharedFolder(client: DriveClient, locale: string): Promise<SpaceAddress> {
  const t = translator(locale);
  // Its owner sees these words in their Drive. The app finds the folder only by its id.
  const data = {
    name: t("SinceWe (shared with your partner)|a folder in Google Drive"),
    description: t(
      "These files are encrypted, so this folder's link doesn't open them. Deleting this folder stops sharing.",
    ),
    mimeType: "application/vnd.google-apps.folder",
  };
  const owner = await client.account();
  const { id } = await client.json<Linked>({ method: "POST", url: FILES, data });
  const url = `${FILES}/${id}`;
  try {
    await client.send({ method: "POST", url: `${url}/permissions`, data: ANYONE_WITH_THE_LINK });
    const folder = await client.json<Linked>({ url, params: { fields: "id,resourceKey" } });
    return addressOf({ ...folder, owner });
  } catch (error) {
    await deleteFile(client, id);
    if (!(error instanceof DriveRefusal && LINKS_FORBIDDEN.includes(error.reason ?? ""))) {
      throw error;
    }
    throw new Problem(
      msg("This Google account isn't allowed to share by link. Sharing needs a personal account."),
    );
  }
}
