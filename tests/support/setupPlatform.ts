// The first import registers the afterEach hook that unmounts the app, which must precede the console assertion.
import '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

import { assertConsoleIsClean, captureConsole } from './consoleGuard';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

captureConsole();

beforeEach(() => {
  jest.clearAllMocks();
});

afterEach(assertConsoleIsClean);
