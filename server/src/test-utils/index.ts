export * from '@qafila/dev/testing';
export * from './connectSocket';
export * from './pushes';
export * from './setUpTestServer';
