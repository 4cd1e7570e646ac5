import type { DevServer } from "./dev-server";

/** For a test file with `test.use({ isSeeded: true })`. */
export function signInToSeededHousehold(server: DevServer, role = "owner") {
  const credentials = { email: `${role}@example.com`, password: "hotwell-dev" };
  return server.request("POST", "/auth/login", credentials);
}
