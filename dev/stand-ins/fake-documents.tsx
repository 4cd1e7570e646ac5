import AsyncStorage from "@react-native-async-storage/async-storage";
import axios from "axios";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { Notice } from "@/design-system/molecules/notice";
import type {
  DocumentServices,
  DocumentViewerProps,
  RemoteDocument,
} from "@/infrastructure/document-services";

/** Keeps the document in AsyncStorage, as a data URI. */
async function openDocument({ url, token, fileName }: RemoteDocument): Promise<string> {
  const key = `hotwell-dev.document.${fileName}`;
  const savedUri = await AsyncStorage.getItem(key);
  if (savedUri !== null) return savedUri;
  const { data } = await axios.get<ArrayBuffer>(url, {
    headers: { Authorization: `Bearer ${token}` },
    responseType: "arraybuffer",
  });
  const bytes = Array.from(new Uint8Array(data), (byte) => String.fromCharCode(byte)).join("");
  const uri = `data:${fileName.endsWith(".pdf") ? "application/pdf" : "text/html"};base64,${btoa(bytes)}`;
  await AsyncStorage.setItem(key, uri);
  return uri;
}

function FrameViewer({ uri, title, isDark }: DocumentViewerProps): ReactElement {
  if (Platform.OS !== "web") return <Notice message="Documents open with npm run dev:device." />;
  return (
    <iframe
      title={title}
      src={uri.startsWith("data:application/pdf") ? `${uri}#toolbar=0&view=FitH` : uri}
      style={{ flex: 1, border: 0, colorScheme: isDark ? "dark" : "light" }}
    />
  );
}

export const fakeDocuments: DocumentServices = {
  openDocument,
  viewers: { pdf: FrameViewer, html: FrameViewer },
};
