import type { ShareFile } from "@/domain/file-sharing-port";

export const downloadFile: ShareFile = async () => undefined;
