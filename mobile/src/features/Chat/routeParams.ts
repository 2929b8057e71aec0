export type ChatRouteParams = {
  Thread: { tourId: string; conversationId: string };
  NewChat: { tourId: string };
  ChatImage: { messageId: string };
};
