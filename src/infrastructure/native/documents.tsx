import { File, Paths } from "expo-file-system";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import Pdf from "react-native-pdf";
import { WebView } from "react-native-webview";
import type {
  DocumentServices,
  DocumentViewerProps,
  RemoteDocument,
} from "@/infrastructure/document-services";

async function openDocument({ url, token, fileName }: RemoteDocument): Promise<string> {
  const file = new File(Paths.document, fileName);
  if (!file.exists) {
    // Android leaves a partial file after a failed download, so only a whole one is moved in.
    const download = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
      headers: { Authorization: `Bearer ${token}` },
      idempotent: true,
    });
    await download.move(file);
  }
  return file.uri;
}

function PdfViewer({ uri, onError }: DocumentViewerProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={0}
      onError={onError}
      style={styles.pdf}
    />
  );
}

/** A web view evaluates this media query against the system's theme, which can differ from the app's. */
function applyColorScheme(html: string, isDark: boolean): string {
  return html.replace(
    /@media \(prefers-color-scheme: dark\)/g,
    isDark ? "@media all" : "@media not all",
  );
}

function HtmlViewer({ uri, isDark, onError }: DocumentViewerProps): ReactElement | null {
  const [html, setHtml] = useState<string>();
  useEffect(() => void new File(uri).text().then(setHtml, onError), [uri, onError]);
  if (html === undefined) return null;
  return (
    <WebView
      source={{ html: applyColorScheme(html, isDark) }}
      javaScriptEnabled={false}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      // WebView opens an origin that is not listed in the browser, so all are listed and refused.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith("about:blank")}
      onError={onError}
      // The default white background stays: a document without colours has black text.
    />
  );
}

export const documents: DocumentServices = {
  openDocument,
  viewers: { pdf: PdfViewer, html: HtmlViewer },
};

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: "transparent" } });
