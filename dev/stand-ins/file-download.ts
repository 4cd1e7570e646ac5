import type { ShareFile } from "@/domain/file-sharing-port";

/** Stands in for the share sheet with a browser download. */
export const downloadFile: ShareFile = async ({ name, mimeType, content }) => {
  const link = document.createElement("a");
  link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`;
  link.download = name;
  link.click();
};
