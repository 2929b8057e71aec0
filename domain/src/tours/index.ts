export * from './activeTour';
export * from './duplication';
export * from './permissions';
export * from './schemas';
export * from './seats';
export * from './tourStatus';
export * from './types';
