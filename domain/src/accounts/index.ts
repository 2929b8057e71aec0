export * from './agencySchemas';
export * from './codes';
export * from './fields';
export * from './notifications';
export * from './profileSchemas';
export * from './schemas';
export * from './types';
