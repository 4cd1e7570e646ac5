import type { ComponentType } from "react";

export type RemoteDocument = { url: string; token: string; fileName: string };

export type DocumentViewerProps = {
  /** A result of `openDocument`. */
  uri: string;
  title: string;
  isDark: boolean;
  onError(): void;
};

export type DocumentServices = {
  /** Returns the URI of the phone's copy of `fileName`, which it downloads if there is none. */
  openDocument(document: RemoteDocument): Promise<string>;
  viewers: Record<"pdf" | "html", ComponentType<DocumentViewerProps>>;
};
