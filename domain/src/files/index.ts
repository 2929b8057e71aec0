export * from './fileKey';
export * from './fileTypes';
