import type { Services } from "@/services/Services";

const NAME = "device-id";

export async function loadDeviceId({ secrets, random }: Services): Promise<string> {
  const stored = await secrets.read(NAME);
  if (stored) return stored;
  const deviceId = random.uuid();
  await secrets.write(NAME, deviceId);
  return deviceId;
}
