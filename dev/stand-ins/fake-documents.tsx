import type { DocumentServices } from "@/infrastructure/document-services";

export const fakeDocuments: DocumentServices = {};
