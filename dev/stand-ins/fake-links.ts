import { createStore } from "zustand";
import type { Unsubscribe } from "@/domain/ports";
import { subscribeToLinks } from "@/infrastructure/links";

const openedLink = createStore(() => ({ url: "" }));

/** A browser cannot open a hotwell:// link in the preview, so the dev panel does. */
export function openLink(url: string): void {
  openedLink.setState({ url });
}

export function subscribeToFakeLinks(listener: (url: string) => void): Unsubscribe {
  const subscriptions = [
    subscribeToLinks(listener),
    openedLink.subscribe(({ url }) => listener(url)),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
