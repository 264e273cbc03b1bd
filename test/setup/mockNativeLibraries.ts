import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// FlashList renders only what fits its measured size, and Jest has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 130, height: 70 }),
}));

/** Messages about the libraries' own code, which would bury real ones. */
const IGNORED_MESSAGES = [
  // Jest loads gesture-handler's CommonJS build, in which Babel cannot recognise the worklets.
  'Some of the callbacks in the gesture are worklets',
  // react-native-modal
  'InteractionManager has been deprecated',
];

for (const level of ['warn', 'error'] as const) {
  const log = console[level];
  console[level] = (...values: unknown[]) => {
    if (!IGNORED_MESSAGES.some((message) => String(values[0]).includes(message))) log(...values);
  };
}
