import type { PushGateway, PushToken } from "@/domain/ports";
import type { ApiClient } from "@/infrastructure/api/client";
import { createPushGateway } from "@/infrastructure/push-gateway";
import { listDevItems } from "./dev-server";
import { notificationTray, type PushSend } from "./stand-ins/fake-notifications";

const POLL_INTERVAL_MS = 1000;

/** Takes the place of APNs and FCM: it records what the development server sends to this phone. */
export class FakePushGateway implements PushGateway {
  private readonly server: PushGateway;

  constructor(api: ApiClient) {
    this.server = createPushGateway(api);
  }

  static followServerSends(): void {
    setInterval(() => void recordSends().catch(() => undefined), POLL_INTERVAL_MS);
  }

  register(token: PushToken): Promise<void> {
    notificationTray.setState({ token: token.token });
    return this.server.register(token);
  }

  send(userId: string, title: string, body: string, route: string): Promise<void> {
    return this.server.send(userId, title, body, route);
  }
}

async function recordSends(): Promise<void> {
  const allSends = await listDevItems<PushSend>("/notifications");
  const tray = notificationTray.getState();
  const sends = allSends.filter(({ token }) => token === tray.token);
  if (sends.at(-1)?.id !== tray.sends.at(-1)?.id) notificationTray.setState({ sends });
}
