export function resolveApiUrl(configuredUrl: string | undefined, isRelease: boolean): string {
  const url = configuredUrl?.trim().replace(/\/+$/, "");
  if (!url) throw new Error("EXPO_PUBLIC_API_URL must be set when the app is built");
  if (isRelease && !url.startsWith("https://")) {
    throw new Error(`EXPO_PUBLIC_API_URL must use https in a release build, but is ${url}`);
  }
  return url;
}
