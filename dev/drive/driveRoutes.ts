import { json, raw, type Request, type RequestHandler, Router } from "express";

import { DriveFault } from "./DriveFault";
import type { Caller, LoopbackDrive, NewFile, Space, StoredFile } from "./LoopbackDrive";
import { LOOPBACK_API_KEY, LOOPBACK_PATH } from "./loopbackSettings";
import { parseMultipart, parseSearch, withFields } from "./syntax";

type Query = Record<string, string | undefined>;

type Session = (content: Buffer) => StoredFile;

interface Call<Body> {
  caller: Caller;
  id: string;
  query: Query;
  body: Body;
  contentType: string;
  /** Answers with an address to which the content can then be sent. */
  openSession: (finish: Session) => undefined;
}

const FILES = "/drive/v3/files";
const PLAIN_FIELDS = "id,name,mimeType";
/** The most that a simple or a multipart upload may hold. */
const upload = [json(), raw({ type: () => true, limit: "5mb" })];

/** Serves a `LoopbackDrive` as version 3 of the Drive API. */
export function driveRoutes(drive: LoopbackDrive): Router {
  const sessions: Session[] = [];
  const method =
    <Body>(defaultFields: string, run: (call: Call<Body>) => unknown): RequestHandler =>
    (request, response) => {
      const title = `${request.method} ${request.path}`;
      const query = request.query as Query;
      drive.requests.push(title);
      drive.units += unitsOf(request);
      const isDownloadByKey = query.alt === "media" && !request.get("Authorization");
      if (isDownloadByKey && (drive.downloadsByKeyLeft -= 1) < 0) {
        response.status(403).send("<html><title>Sorry...</title></html>");
        return;
      }
      try {
        drive.interfere?.(title, "before");
        const answer = run({
          caller: callerOf(drive, request),
          id: String(request.params.id),
          query,
          body: request.body as Body,
          contentType: request.get("Content-Type") ?? "",
          openSession(finish) {
            const base = `http://${request.host}${LOOPBACK_PATH}/upload${FILES}`;
            response.location(
              `${base}?upload_id=${sessions.push(finish) - 1}&fields=${query.fields}`,
            );
          },
        });
        drive.interfere?.(title, "after");
        response.set("Cache-Control", "no-store");
        if (answer === undefined) response.sendStatus(204);
        else if (Buffer.isBuffer(answer)) response.send(answer);
        else response.json(withFields(answer, query.fields ?? defaultFields));
      } catch (error) {
        if (!(error instanceof DriveFault)) throw error;
        response.status(error.code).json(error);
      }
    };

  const routes = Router()
    .post("/token", ({ query }, response) => {
      const { account = "", scope = "" } = query as Query;
      response.type("text").send(drive.issueToken({ account, scopes: scope.split(" ") }));
    })
    .get(
      "/drive/v3/about",
      method("", ({ caller, query }) => {
        insist(query.fields !== undefined);
        return { user: { permissionId: drive.permissionId(caller) } };
      }),
    )
    .get(
      FILES,
      method(`nextPageToken,files(${PLAIN_FIELDS})`, (call) => listFiles(drive, call)),
    )
    .get(
      `${FILES}/:id`,
      method(PLAIN_FIELDS, ({ caller, id, query }) => {
        const file = drive.get(caller, id);
        return query.alt === "media" ? file.content : resourceOf(file);
      }),
    )
    .post(
      FILES,
      json(),
      method<NewFile>(PLAIN_FIELDS, ({ caller, body }) => resourceOf(drive.create(caller, body))),
    )
    .post(
      `/upload${FILES}`,
      upload,
      method<Buffer | NewFile>(
        PLAIN_FIELDS,
        ({ caller, query, body, contentType, openSession }) => {
          insist(query.uploadType === (Buffer.isBuffer(body) ? "multipart" : "resumable"));
          if (!Buffer.isBuffer(body))
            return openSession((content) => drive.create(caller, body, content));
          return resourceOf(drive.create(caller, ...parseMultipart(contentType, body)));
        },
      ),
    )
    .patch(
      `/upload${FILES}/:id`,
      upload,
      method<Buffer | undefined>(PLAIN_FIELDS, ({ caller, id, query, body, openSession }) => {
        const update: Session = (content) => drive.update(caller, id, content);
        if (query.uploadType === "resumable") return openSession(update);
        insist(query.uploadType === "media");
        return resourceOf(update(body ?? Buffer.alloc(0)));
      }),
    )
    .put(
      `/upload${FILES}`,
      raw({ limit: "50mb" }),
      method<Buffer>(PLAIN_FIELDS, ({ query, body }) => {
        const finish = sessions[Number(query.upload_id)];
        if (!finish) throw new DriveFault(404, "notFound");
        return resourceOf(finish(body));
      }),
    )
    .post(
      `${FILES}/:id/permissions`,
      json(),
      method<Query>("id", ({ caller, id, body }) => {
        insist(body.type === "anyone" && body.role === "reader" && !body.allowFileDiscovery);
        drive.openToLink(caller, id);
        return { id: "anyoneWithLink" };
      }),
    )
    .delete(
      `${FILES}/:id`,
      method("", ({ caller, id }) => drive.delete(caller, id)),
    );

  return Router().use(LOOPBACK_PATH, routes);
}

/** Drive's price list: a download 200, a list 100, a write 50, and any other read 5. */
export function unitsOf({ method, path, query }: Request): number {
  if (method !== "GET") return 50;
  if (query.alt === "media") return 200;
  return path.endsWith(FILES) ? 100 : 5;
}

function callerOf(drive: LoopbackDrive, request: Request): Caller {
  const resourceKeys = request.get("X-Goog-Drive-Resource-Keys")?.split(",") ?? [];
  const token = request.get("Authorization")?.replace("Bearer ", "");
  if (token === undefined) {
    if (request.get("X-Goog-Api-Key") !== LOOPBACK_API_KEY) throw new DriveFault(403, "forbidden");
    return { grant: null, resourceKeys };
  }
  const grant = drive.grants.get(token);
  if (!grant) throw new DriveFault(401, "authError");
  return { grant, resourceKeys };
}

function listFiles(drive: LoopbackDrive, { caller, query }: Call<unknown>): unknown {
  const { q = "", spaces = "drive", pageSize = "100", pageToken = "0" } = query;
  const { parent = "root", trashed } = parseSearch(q);
  const found = drive
    .children(caller, spaces as Space, parent)
    .filter((file) => trashed === undefined || trashed === String(file.trashed));
  const start = Number(pageToken);
  const end = start + Math.min(Number(pageSize), drive.longestPage);
  return {
    files: found.slice(start, end).map(resourceOf),
    nextPageToken: end < found.length ? String(end) : undefined,
    incompleteSearch: false,
  };
}

function resourceOf(file: StoredFile): unknown {
  const { id, name, mimeType, trashed, resourceKey, md5Checksum, modifiedTime } = file;
  return { id, name, mimeType, trashed, resourceKey, md5Checksum, modifiedTime };
}

function insist(isWellFormed: boolean): void {
  if (!isWellFormed) throw new DriveFault(400, "badRequest");
}
