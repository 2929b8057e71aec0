export * from './accounts';
export * from './api';
export * from './content';
export * from './dates';
export * from './input';
export * from './requests';
export * from './rituals';
export * from './tours';
