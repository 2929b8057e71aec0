/* The messages between the app and the viewer page in mobile/viewer. Each is sent as JSON. */

export interface ViewerContent {
  mime: string;
  base64: string;
}

/** `viewerUnavailable` is reported by the page's host, when the page did not load or its process ended. */
export type ViewerFailure = 'damaged' | 'passwordProtected' | 'viewerUnavailable';

export type ViewerResult = { type: 'loaded'; pageCount: number } | { type: 'failed'; reason: ViewerFailure };

/** The page sends `ready`, the app answers with a ViewerContent, and the page sends the result. */
export type ViewerEvent = { type: 'ready' } | ViewerResult;
