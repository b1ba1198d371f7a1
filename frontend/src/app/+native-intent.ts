import { codeInLink, joinRoute } from "@/domain/sharing/code";

/** The router drops the fragment of a link in the app's own scheme, so the code moves to the query. */
export function redirectSystemPath({ path }: { path: string }): string {
  const code = codeInLink(path);
  return code ? joinRoute(code) : path;
}
