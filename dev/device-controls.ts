import { router } from 'expo-router';

import { isOffline, meter } from './simulation';

/** The dev panel's controls for Playwright, which also needs them while a sheet covers the panel. */
export const deviceControls = {
  setOffline: isOffline.set,
  setMeter: meter.control.updateSettings,
  openPath: (path: string) => router.navigate(path),
};

export type DeviceControls = typeof deviceControls;
