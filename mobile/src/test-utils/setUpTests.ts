import { format } from 'node:util';

// React captures a stack for each element that it creates, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;
// React Native's preset makes this a mock, which would record each of React's calls.
if (jest.isMockFunction(performance.now)) performance.now = Date.now;

let consoleMessages: string[] = [];

beforeEach(() => {
  consoleMessages = [];
  console.error = console.warn = (...values) => void consoleMessages.push(format(...values));
});

afterEach(() => expect([...new Set(consoleMessages)]).toEqual([]));
