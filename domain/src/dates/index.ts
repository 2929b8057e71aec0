export * from './calendarDate';
export * from './offsetDateTime';
