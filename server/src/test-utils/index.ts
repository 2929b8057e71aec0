export * from '@qafila/dev/testing';
export * from './chat';
export * from './connectSocket';
export * from './locks';
export * from './logins';
export * from './pushes';
export * from './setUpTestServer';
export * from './waitOptions';
