import type { DocumentType, SharedFileKind } from '@qafila/domain';

export type DocumentsRouteParams = {
  /** Without parameters, it follows the current tour. */
  Documents: { tourId: string } | undefined;
  /** `rejectedType` opens the form prefilled from the traveller's rejected document of that type. */
  DocumentSubmission: { tourId: string; travellerId: string; rejectedType?: DocumentType };
  DocumentDetail: { tourId: string; travellerId: string; type: DocumentType };
  DocumentPhoto: { imageKey: string; title: string };
  DocumentQueue: { tourId: string };
  Readiness: { tourId: string };
  SharedFiles: { tourId: string };
  SharedFileForm: { tourId: string; travellerId?: string; kind?: SharedFileKind };
  SharedFileViewer: { tourId: string; sharedFileId: string };
};
