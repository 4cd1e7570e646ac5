import * as Linking from "expo-linking";
import type { Unsubscribe } from "@/domain/ports";

export function subscribeToLinks(listener: (url: string) => void): Unsubscribe {
  void Linking.getInitialURL().then((url) => url !== null && listener(url));
  const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
  return () => subscription.remove();
}
