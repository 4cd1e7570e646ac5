export type TextFile = { name: string; mimeType: string; content: string };

/** Offers a file through the share sheet. */
export type ShareFile = (file: TextFile) => Promise<void>;
