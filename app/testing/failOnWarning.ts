import {format} from 'node:util';

// The tab navigator updates its own state from a timer after each transition, which can fire between two test steps.
const TAB_TIMER_WARNING = 'An update to BottomTabView inside a test';

const warnings: string[] = [];

function recordWarning(...values: unknown[]): void {
  const message = format(...values);
  if (!message.startsWith(TAB_TIMER_WARNING)) warnings.push(message);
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
