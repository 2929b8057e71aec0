export * from './fields';
export * from './notifications';
export * from './schemas';
export * from './types';
