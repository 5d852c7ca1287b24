/** Stands in for the native halves of the libraries that the screens use. */
import 'react-native-gesture-handler/jestSetup';

/** Android's date and time dialogs. `pick` is set while one is open. */
const mockAndroidDialog = {
  pick: null,
  open: () =>
    new Promise((resolve) => {
      mockAndroidDialog.pick = (timestamp) => {
        mockAndroidDialog.pick = null;
        resolve({ action: 'dateSetAction', timestamp, utcOffset: 0 });
      };
    }),
};
export { mockAndroidDialog as androidDialog };

for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${name}`,
    () => mockAndroidDialog,
  );
}

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Nothing is laid out here, so each list is as tall as a large phone and its rows are short.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 50 }),
}));
