import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createInterface } from "node:readline";

export const PASSWORD = "correct horse battery";
const TOKYO_OFFSET_MS = 9 * 3_600_000;
const DAY_MS = 86_400_000;

/** The development server in its own process, on a database of its own. */
export class DevServer {
  constructor(
    readonly url: string,
    readonly stop: () => Promise<unknown>,
  ) {}

  static async start({ isSeeded = false } = {}) {
    const child = spawn(
      ".venv/bin/python",
      [
        "-m",
        "dev",
        "--host=127.0.0.1",
        "--port=0",
        "--temporary-database",
        isSeeded ? "--seed" : "--no-seed",
      ],
      { cwd: "server", stdio: ["ignore", "pipe", "inherit"] },
    );
    for await (const line of createInterface({ input: child.stdout })) {
      const url = line.match(/ready at (\S+)/)?.[1];
      if (url) return new DevServer(url, () => Promise.all([once(child, "exit"), child.kill()]));
    }
    throw new Error("The development server exited before it was ready");
  }

  async request(method: string, path: string, body?: unknown, token?: string) {
    const response = await fetch(this.url + path, {
      method,
      headers: { "Content-Type": "application/json", Authorization: `Bearer ${token}` },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} gave ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  async getNowMs() {
    return Date.parse((await this.request("GET", "/dev/clock")).now);
  }

  async advanceClock(seconds: number) {
    const now = new Date((await this.getNowMs()) + seconds * 1000);
    await this.request("PUT", "/dev/clock", { now });
  }

  /** Moves to the next `time` (HH:MM) in Asia/Tokyo, the zone of every test household. */
  async moveClockTo(time: string) {
    const nowMs = await this.getNowMs();
    const targetMs = Date.parse(`1970-01-01T${time}:00Z`) - TOKYO_OFFSET_MS;
    const delayMs = DAY_MS - ((nowMs - targetMs) % DAY_MS);
    const now = new Date(nowMs + delayMs + (delayMs < 5000 ? DAY_MS : 0));
    await this.request("PUT", "/dev/clock", { now });
  }

  async createAdapter(options?: object): Promise<string> {
    return (await this.request("POST", "/dev/adapters", options)).adapterId;
  }

  signUp(displayName = "Aiko") {
    const email = `${displayName.toLowerCase()}.${randomUUID().slice(0, 4)}@example.com`;
    return this.request("POST", "/auth/signup", { email, password: PASSWORD, displayName });
  }

  /** An owner with a linked heater that holds 200 L. */
  async createHousehold(linkFields: object = {}, adapterOptions?: object) {
    const session = await this.signUp();
    const adapterId = await this.createAdapter(adapterOptions);
    const body = { adapterId, name: "Maple Street", timezone: "Asia/Tokyo", ...linkFields };
    const heater = await this.request("POST", "/heaters", body, session.token);
    const household = {
      session,
      heater,
      changeAdapter: (change: object) =>
        this.request("PATCH", `/dev/adapters/${adapterId}`, change),
      request: (method: string, resource: string, requestBody?: unknown) =>
        this.request(method, `/heaters/${heater.id}/${resource}`, requestBody, session.token),
    };
    await household.changeAdapter({ tankRemainingL: 200 });
    return household;
  }
}

export type Household = Awaited<ReturnType<DevServer["createHousehold"]>>;
