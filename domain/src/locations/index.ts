export * from './geometry';
export * from './helpAlerts';
export * from './positions';
export * from './schemas';
export * from './types';
