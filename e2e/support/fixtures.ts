import { test as base, expect } from "@playwright/test";
import { DevServer, type Household } from "./dev-server";
import { Phone } from "./phone";

// Chromium itself logs every refused request, which tests of errors and of airplane mode cause.
const BROWSER_NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

type TestFixtures = { phone: Phone; household: Household };
type WorkerFixtures = { server: DevServer; isSeeded: boolean };

export const test = base.extend<TestFixtures, WorkerFixtures>({
  isSeeded: [false, { option: true, scope: "worker" }],
  server: [
    async ({ isSeeded }, use) => {
      const server = await DevServer.start({ isSeeded });
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: 240_000 },
  ],
  // At noon no scheduled heating changes the tank during a test.
  household: async ({ server }, use) => {
    await server.moveClockTo("12:00");
    await use(await server.createHousehold());
  },
  phone: async ({ page, server }, use) => {
    const problems: string[] = [];
    page.on("pageerror", (error) => problems.push(String(error.stack)));
    page.on("console", (message) => {
      const isProblem = ["error", "warning"].includes(message.type());
      if (isProblem && !BROWSER_NETWORK_LOG.test(message.text())) problems.push(message.text());
    });
    await use(new Phone(page, server.url));
    expect(problems, "console errors and warnings").toEqual([]);
  },
});

export { expect };
