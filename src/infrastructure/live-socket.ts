import { io, type Socket } from "socket.io-client";
import type { Command, HeaterStatus } from "@/domain/api-types";
import type { Unsubscribe } from "@/domain/ports";

const REFUSED_RETRY_DELAY_MS = 5000;

/** `resource` is a path under the heater; an empty one means the heater itself. */
export type ResourceChange = { heaterId: string; resource: string };

export type LiveSocketHandlers = {
  getToken(): string | null;
  onConnectionChange(isConnected: boolean): void;
  onStatus(status: HeaterStatus): void;
  onCommand(command: Command): void;
  onResourceChange(change: ResourceChange): void;
};

type ServerEvents = {
  status: LiveSocketHandlers["onStatus"];
  command: LiveSocketHandlers["onCommand"];
  changed: LiveSocketHandlers["onResourceChange"];
};

export function openLiveSocket(apiUrl: string, handlers: LiveSocketHandlers): Unsubscribe {
  const socket: Socket<ServerEvents> = io(apiUrl, {
    transports: ["websocket"],
    forceNew: true,
    auth: (sendCredentials) => sendCredentials({ token: handlers.getToken() }),
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  socket.on("status", handlers.onStatus);
  socket.on("command", handlers.onCommand);
  socket.on("changed", handlers.onResourceChange);
  socket.on("connect", () => handlers.onConnectionChange(true));
  // Socket.IO retries a lost transport by itself, but not a socket that the server closed or refused.
  socket.on("disconnect", (reason) => {
    handlers.onConnectionChange(false);
    if (reason === "io server disconnect") socket.connect();
  });
  socket.on("connect_error", () => {
    if (!socket.active) retryTimer = setTimeout(() => socket.connect(), REFUSED_RETRY_DELAY_MS);
  });

  return () => {
    clearTimeout(retryTimer);
    socket.off();
    socket.disconnect();
  };
}
