export * from '@qafila/dev/testing';
export * from './chat';
export * from './connectSocket';
export * from './pushes';
export * from './setUpTestServer';
