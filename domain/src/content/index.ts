export * from './holyCity';
export * from './hotels';
export * from './programme';
export * from './schemas';
export * from './types';
