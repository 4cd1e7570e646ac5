import type { Page } from "@playwright/test";

// Requests to this origin are answered from dev/dist, so the app also starts in airplane mode.
const PREVIEW_ORIGIN = "http://localhost:8081";

/** The browser preview, driven as a user would drive a phone. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  async open({ isPanelHidden = true } = {}) {
    await this.page.context().grantPermissions(["local-network-access"]);
    await this.page.route(`${PREVIEW_ORIGIN}/**`, (route) => {
      const { pathname } = new URL(route.request().url());
      const file = pathname.includes(".") ? decodeURIComponent(pathname) : "/index.html";
      return route.fulfill({ path: `dev/dist${file}` });
    });
    await this.page.addInitScript((hotwellTest) => Object.assign(globalThis, { hotwellTest }), {
      apiUrl: this.apiUrl,
      isPanelHidden,
    });
    await this.page.goto(PREVIEW_ORIGIN);
  }

  async openSignedIn(session: object, options?: { isPanelHidden: boolean }) {
    await this.open(options);
    await this.getButton("Sign in").waitFor();
    await this.page.evaluate(
      (value) => globalThis.hotwellDev.container.session.start(value),
      session,
    );
  }

  async restartOffline() {
    await this.page.context().setOffline(true);
    // Chromium's emulated navigator.onLine does not survive a reload that a route answers.
    await this.page.addInitScript(() =>
      Object.defineProperty(navigator, "onLine", { value: false }),
    );
    await this.page.reload();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true }).filter({ visible: true }).last();
  }

  getField(name: string) {
    return this.page.getByLabel(name, { exact: true }).filter({ visible: true }).last();
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  tap(name: string | RegExp) {
    return this.getButton(name).click();
  }

  openTab(name: string) {
    return this.page.getByRole("tab", { name }).click();
  }

  changeSettings(settings: object) {
    return this.page.evaluate(
      (value) => globalThis.hotwellDev.phoneSettings.setState(value),
      settings,
    );
  }
}
