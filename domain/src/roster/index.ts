export * from './schemas';
export * from './search';
export * from './types';
