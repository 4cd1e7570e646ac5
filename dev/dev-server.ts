import axios from "axios";

declare global {
  /** Set by an end-to-end test before the bundle runs. */
  var hotwellTest: { apiUrl: string; isPanelHidden: boolean } | undefined;
}

export const DEV_SERVER_URL =
  globalThis.hotwellTest?.apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? "http://127.0.0.1:5050";

export const devServer = axios.create({ baseURL: `${DEV_SERVER_URL}/dev` });

export type DevAdapter = {
  adapterId: string;
  heaterName: string | null;
  isConnected: boolean;
  isAcknowledging: boolean;
  isHeaterResponding: boolean;
  isPairing: boolean;
  errorCode: string | null;
};

export async function listDevItems<Item>(path: string): Promise<Item[]> {
  return (await devServer.get<{ items: Item[] }>(path)).data.items;
}
