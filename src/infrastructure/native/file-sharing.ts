import type { ShareFile } from "@/domain/file-sharing-port";

export const shareFile: ShareFile = async () => undefined;
