export * from './requestStatus';
export * from './schemas';
export * from './types';
