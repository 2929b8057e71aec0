export { TEST_PASSWORD } from '../testLogins';
export * from './chatFixtures';
export * from './contentFixtures';
export * from './fileFixtures';
export * from './locationFixtures';
export * from './TestApi';
export * from './tourFixtures';
export * from './userFixtures';
