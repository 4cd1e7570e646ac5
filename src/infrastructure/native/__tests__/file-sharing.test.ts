import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { shareFile } from "@/infrastructure/native/file-sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ Paths: { cache: "file:///cache" }, File: jest.fn() }));

const CSV = { name: "usage.csv", mimeType: "text/csv", content: "a,b" };
const file = { create: jest.fn(), write: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(File).mockImplementation((directory, name) => ({
    ...file,
    uri: `${directory}/${name}`,
  }));
});

test("replaces the file in the cache and opens the share sheet", async () => {
  await shareFile(CSV);
  expect(file.create).toHaveBeenCalledWith({ overwrite: true });
  expect(file.write).toHaveBeenCalledWith("a,b");
  expect(shareAsync).toHaveBeenCalledWith("file:///cache/usage.csv", { mimeType: "text/csv" });
});

test("shares nothing when the file cannot be written", async () => {
  file.write.mockImplementation(() => {
    throw new Error("No space left on device");
  });
  await expect(shareFile(CSV)).rejects.toThrow("No space");
  expect(shareAsync).not.toHaveBeenCalled();
});
