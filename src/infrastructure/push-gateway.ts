import type { PushGateway } from "@/domain/ports";
import type { ApiClient } from "@/infrastructure/api/client";

export function createPushGateway(api: ApiClient): PushGateway {
  return {
    register: (token) => api.post("/me/push-tokens", { body: token }),
    send: (userId, title, body, route) =>
      api.post("/me/notifications", { body: { userId, title, body, route } }),
  };
}
