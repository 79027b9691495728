import {format} from 'node:util';

// These library components update their own state from timers, which can fire between two test steps.
const LIBRARY_TIMER_WARNING =
  /^An update to (BottomTabView|VirtualizedList) inside a test/;

const warnings: string[] = [];

function recordWarning(...values: unknown[]): void {
  const message = format(...values);
  if (!LIBRARY_TIMER_WARNING.test(message)) warnings.push(message);
}

// Throwing from `console.error` would not fail the test, because React and promise chains catch the error.
beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(recordWarning);
  jest.spyOn(console, 'error').mockImplementation(recordWarning);
});

afterEach(() => {
  const messages = warnings.splice(0);
  if (messages.length > 0) {
    throw new Error(`The test logged a warning:\n${messages.join('\n\n')}`);
  }
});
