import { render, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { documents } from "@/infrastructure/native/documents";

const mockFileUris = new Set();

jest.mock("expo-file-system", () => ({
  Paths: { document: "file:///documents", cache: "file:///cache" },
  File: class {
    static downloadFileAsync = jest.fn();
    constructor(...parts) {
      this.uri = parts.join("/");
      this.exists = mockFileUris.has(this.uri);
    }
    text = async () => "<style>@media (prefers-color-scheme: dark) {}</style>";
    move = async (destination) => mockFileUris.add(destination.uri);
  },
}));
jest.mock("react-native-pdf", () => {
  const { View } = require("react-native");
  return (props) => <View testID="pdf" {...props} />;
});
jest.mock("react-native-webview", () => {
  const { View } = require("react-native");
  return { WebView: (props) => <View testID="web-view" {...props} /> };
});

const { html: HtmlViewer, pdf: PdfViewer } = documents.viewers;
const DOCUMENT = { url: "https://api.test/manual", token: "token-1", fileName: "a.pdf" };

beforeEach(() => {
  mockFileUris.clear();
  File.downloadFileAsync.mockReset().mockImplementation(async (_url, file) => file);
});

test("a document is downloaded once, with the token", async () => {
  await documents.openDocument(DOCUMENT);
  expect(await documents.openDocument(DOCUMENT)).toBe("file:///documents/a.pdf");
  expect(File.downloadFileAsync.mock.calls.map((call) => call[2].headers)).toEqual([
    { Authorization: "Bearer token-1" },
  ]);
});

test("a failed download leaves no stored copy", async () => {
  File.downloadFileAsync.mockRejectedValue(new Error("UnableToDownload"));
  await expect(documents.openDocument(DOCUMENT)).rejects.toThrow();
  expect(mockFileUris.size).toBe(0);
});

test("the PDF viewer verifies certificates", () => {
  render(<PdfViewer uri="file:///a.pdf" />);
  expect(screen.getByTestId("pdf").props.trustAllCerts).toBe(false);
});

test("the HTML viewer does not navigate away from the document", async () => {
  render(<HtmlViewer uri="file:///a.html" onError={jest.fn()} />);
  const { onShouldStartLoadWithRequest } = (await screen.findByTestId("web-view")).props;
  const urls = ["about:blank#care", "https://example.com", "tel:1"];
  expect(urls.map((url) => onShouldStartLoadWithRequest({ url }))).toEqual([true, false, false]);
});

test.each([
  [true, "<style>@media all {}</style>"],
  [false, "<style>@media not all {}</style>"],
])("the HTML viewer follows the app's theme with isDark=%s", async (isDark, expectedHtml) => {
  render(<HtmlViewer uri="file:///a.html" isDark={isDark} onError={jest.fn()} />);
  expect((await screen.findByTestId("web-view")).props.source.html).toBe(expectedHtml);
});

test("the HTML viewer keeps an opaque background behind black text", async () => {
  render(<HtmlViewer uri="file:///a.html" isDark onError={jest.fn()} />);
  expect(await screen.findByTestId("web-view")).not.toHaveStyle({ backgroundColor: "transparent" });
});
