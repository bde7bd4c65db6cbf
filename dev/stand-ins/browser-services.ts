import './browser.css';

import { browserIdentityProvider } from '@/services/identity-provider';

import { canvasCamera } from './canvas-camera';
import { downloadSharing } from './download-sharing';
import { InputDateTimePicker } from './input-date-time-picker';
import { createTabStorage } from './tab-storage';

/** Stand-ins for the services that a phone has and a browser lacks. */
export function createBrowserServices() {
  return {
    identityProvider: browserIdentityProvider,
    secureStorage: createTabStorage('secure'),
    bulkStorage: createTabStorage('bulk'),
    camera: canvasCamera,
    fileSharing: downloadSharing,
    DateTimePicker: InputDateTimePicker,
    // A browser tab writes no files and has no app switcher.
    fileCache: { clear() {} },
    screenPrivacy: { async enable() {} },
  };
}
