import 'react-native-gesture-handler/jestSetup';

import { setUpTests } from 'react-native-reanimated';

setUpTests();

// react-native-modal still reads InteractionManager, which React Native keeps as a stub that warns.
const printWarning = console.warn;
console.warn = (...details) => {
  if (!String(details[0]).startsWith('InteractionManager has been deprecated'))
    printWarning(...details);
};
