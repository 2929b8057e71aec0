export * from './counter';
export * from './hijriDate';
export * from './prayerTimes';
export * from './schemas';
export * from './types';
