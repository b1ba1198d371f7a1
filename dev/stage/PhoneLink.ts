import { type Call, remotePhone, type Report, STAGE_HOST } from "../browser/remote";
import { newSystemState } from "../phone/state";
import { Watched } from "../phone/Watched";

/** The two-phone page's line to the phone in one of its frames. */
export class PhoneLink {
  readonly origin: string;
  readonly known = new Watched({ state: newSystemState(""), launched: false });
  readonly phone = remotePhone((call) => this.send(call), {});
  private frame: MessageEventSource | null = null;
  private lastCallId = 0;
  private readonly calls = new Map<number, (result: unknown, failure?: string) => void>();

  constructor(readonly letter: string) {
    this.origin = `http://${letter.toLowerCase()}.${STAGE_HOST}:${location.port}`;
    window.addEventListener("message", ({ origin, source, data }: MessageEvent<Report>) => {
      if (origin !== this.origin) return;
      this.frame = source;
      if ("state" in data) this.known.set(data);
      else this.calls.get(data.callId)?.(data.result, data.failure);
    });
  }

  async launched(): Promise<void> {
    if (this.known.get().launched) return;
    await new Promise((resolve) => {
      const stop = this.known.watch(
        ({ launched }) => launched,
        () => resolve(stop()),
      );
    });
  }

  private async send(call: Call): Promise<unknown> {
    await this.launched();
    const callId = ++this.lastCallId;
    this.frame?.postMessage({ ...call, callId }, { targetOrigin: this.origin });
    return new Promise((resolve, reject) => {
      this.calls.set(callId, (result, failure) =>
        failure ? reject(new Error(failure)) : resolve(result),
      );
    }).finally(() => this.calls.delete(callId));
  }
}
