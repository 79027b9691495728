import {format} from 'node:util';

const warnings: string[] = [];

function recordWarning(...values: unknown[]): void {
  warnings.push(format(...values));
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
