import type { ViewerContent, ViewerResult } from './viewerProtocol';

/** A zoomable view of a PDF or an image that fills its parent. It shows one file: change its key for another. */
export interface DocumentViewProps {
  content: ViewerContent;
  /** Read by screen readers. */
  label: string;
  onResult: (result: ViewerResult) => void;
}
