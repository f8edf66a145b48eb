import { format } from 'node:util';

/** React Native logs it when @react-navigation/stack or react-native-modal loads. */
const LIBRARY_WARNING = 'InteractionManager has been deprecated';

const messages: string[] = [];
const allowedSubstrings: string[] = [];

function recordMessage(...values: unknown[]) {
  messages.push(format(...values));
}

export function captureConsole() {
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
}

/** Permits the current test to log errors that contain `substring`. */
export function allowConsoleError(substring: string) {
  allowedSubstrings.push(substring);
}

/** Throws for a message that the test did not allow, and resets both lists. */
export function assertConsoleIsClean() {
  const substrings = [LIBRARY_WARNING, ...allowedSubstrings.splice(0)];
  const isAllowed = (message: string) => substrings.some((substring) => message.includes(substring));
  const unexpectedMessage = messages.splice(0).find((message) => !isAllowed(message));
  if (unexpectedMessage !== undefined) throw new Error(`unexpected console output: ${unexpectedMessage}`);
}
