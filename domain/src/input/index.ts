export * from './contact';
export * from './coordinates';
export * from './dateRange';
export * from './fields';
export * from './limits';
export * from './text';
export * from './validateInput';
