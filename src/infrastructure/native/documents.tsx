import type { DocumentServices } from "@/infrastructure/document-services";

export const documents: DocumentServices = {};
