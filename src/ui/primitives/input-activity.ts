import { createContext, type ReactNode } from 'react';

/** Reports input that the root view cannot see as a touch: typing and assistive technology. */
export const InputActivityContext = createContext<() => void>(() => undefined);

/** The idle warning or the privacy cover. Each modal renders it, since it covers the root. */
export const ScreenOverlayContext = createContext<ReactNode>(null);
