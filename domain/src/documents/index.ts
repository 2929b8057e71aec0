export * from './nationalities';
export * from './readiness';
export * from './rules';
export * from './schemas';
export * from './types';
