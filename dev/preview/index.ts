/* The entry point in a browser. */
import '@expo/metro-runtime';
import './preview.css';

import initSqlJs from 'sql.js/dist/sql-asm.js';

import { createFakeSqlite } from '../fakes/createFakeSqlite';

import { BrowserDocumentView } from './BrowserDocumentView';
import { createBroadcastRadio } from './createBroadcastRadio';
import { createBrowserFileServices } from './createBrowserFileServices';
import { emulateFontScale } from './emulateFontScale';
import { previewOptions } from './previewOptions';
import { registerPreview } from './registerPreview';

emulateFontScale(previewOptions.fontScale);

registerPreview({
  loadSqlite: async (storage) => createFakeSqlite(await initSqlJs(), storage),
  createRadio: createBroadcastRadio,
  createServices: ({ services }) => ({
    ...createBrowserFileServices(services.fileSystem),
    DocumentView: BrowserDocumentView,
  }),
});
