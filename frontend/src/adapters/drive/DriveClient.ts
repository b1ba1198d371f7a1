import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";

import { type Bytes, jsonFromBytes } from "@/domain/bytes";
import { CloudError } from "@/services/CloudStore";

import { DRIVE_SCOPES, type DriveAuthorization } from "./DriveAuthorization";
import { DriveRefusal } from "./DriveRefusal";

export interface DriveSettings {
  /** Where the Drive API is served, with no path. */
  url: string;
  /** Reads the partner's folder, which our scopes don't reach. */
  apiKey: string;
  authorization: DriveAuthorization;
  /** For the name of a shared folder. */
  locale: () => string;
}

export interface DriveRequest extends Pick<AxiosRequestConfig, "method" | "params" | "data"> {
  url: string;
  headers?: Record<string, string>;
  /** Asks as anyone who has the link, not as the user. */
  anonymous?: boolean;
}

type Reply = AxiosResponse<ArrayBuffer>;

const TIMEOUT_MS = 60_000;

/** Signs each request, and renews an expired token. Sync does all other retrying. */
export class DriveClient {
  private known?: { token: string; account: string };

  constructor(private readonly settings: DriveSettings) {}

  /** Drive's own id for the user. It costs one request for each token. */
  async account(): Promise<string> {
    if (this.known?.token === (await this.token())) return this.known.account;
    const request = { url: "/drive/v3/about", params: { fields: "user(permissionId)" } };
    this.known = await this.withToken(async (token) => {
      const about = await this.sendWith(request, bearing(token));
      return { token, account: parse<{ user: { permissionId: string } }>(about).user.permissionId };
    });
    return this.known.account;
  }

  async json<Answer>(request: DriveRequest): Promise<Answer> {
    return parse<Answer>(await this.send(request));
  }

  async bytes(request: DriveRequest): Promise<Bytes> {
    return new Uint8Array((await this.send(request)).data);
  }

  send(request: DriveRequest): Promise<Reply> {
    return request.anonymous
      ? this.sendWith(request, { "X-Goog-Api-Key": this.settings.apiKey })
      : this.withToken((token) => this.sendWith(request, bearing(token)));
  }

  private async token(): Promise<string> {
    const token = await this.settings.authorization.token(DRIVE_SCOPES).catch(unreachable);
    if (token === null) throw new CloudError("off");
    return token;
  }

  private async withToken<Result>(send: (token: string) => Promise<Result>): Promise<Result> {
    const token = await this.token();
    try {
      return await send(token);
    } catch (error) {
      if (!(error instanceof DriveRefusal && error.failure === "off")) throw error;
      await this.settings.authorization.discard(token).catch(unreachable);
      return send(await this.token());
    }
  }

  private async sendWith(
    { anonymous: _, ...request }: DriveRequest,
    credentials: Record<string, string>,
  ): Promise<Reply> {
    const reply = await axios<ArrayBuffer>({
      ...request,
      baseURL: this.settings.url,
      headers: { ...request.headers, ...credentials },
      responseType: "arraybuffer",
      timeout: TIMEOUT_MS,
      validateStatus: null,
    }).catch(unreachable);
    if (reply.status < 300) return reply;
    const retryAfterSeconds = Number(reply.headers["retry-after"]);
    throw new DriveRefusal(reply.status, new Uint8Array(reply.data), retryAfterSeconds);
  }
}

function bearing(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

function parse<Answer>({ data }: Reply): Answer {
  try {
    return jsonFromBytes(new Uint8Array(data)) as Answer;
  } catch (error) {
    return unreachable(error);
  }
}

/** The error itself holds the request, token and all, so only its words are kept. */
function unreachable(error: unknown): never {
  throw new CloudError("unreachable", { cause: String(error) });
}
