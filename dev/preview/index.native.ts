/* The entry point in a phone's development client. */
import { NativeDocumentView } from '@qafila/mobile/src/services/device/documentView/NativeDocumentView';
import { nativeSqlite } from '@qafila/mobile/src/services/device/sqlite/nativeSqlite';
import { setNativeAppearance } from '@qafila/mobile/src/services/device/system/setNativeAppearance';
import { setNativeLayoutDirection } from '@qafila/mobile/src/services/device/system/setNativeLayoutDirection';

import { registerPreview } from './registerPreview';

registerPreview({
  // sql.js needs Node or a browser. The prefix separates these databases from those of mobile/ on the same phone.
  loadSqlite: async () => ({ openDatabase: (name) => nativeSqlite.openDatabase(`preview-${name}`) }),
  createServices: () => ({
    DocumentView: NativeDocumentView,
    setAppearance: setNativeAppearance,
    setLayoutDirection: setNativeLayoutDirection,
  }),
});
