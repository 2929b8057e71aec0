export * from './errors';
export * from './page';
export * from './pushRoute';
export * from './socketEvents';
