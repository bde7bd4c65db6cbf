import { router } from 'expo-router';

import { isOffline, meter } from './simulation';
import { isCameraAllowed } from './stand-ins/canvas-camera';

/** Controls for Playwright, which also needs them while a sheet covers the dev panel. */
export const deviceControls = {
  setOffline: isOffline.set,
  setCameraAllowed: isCameraAllowed.set,
  setMeter: meter.control.updateSettings,
  openPath: (path: string) => router.navigate(path),
};

export type DeviceControls = typeof deviceControls;
