import { createContext, type ReactNode } from 'react';

/** Reports input that the root view cannot see as a touch: typing and assistive technology. */
export const InputActivityContext = createContext<() => void>(() => undefined);

/** The idle warning, privacy cover and error toast. Each modal renders them, since it covers the root. */
export const ScreenOverlayContext = createContext<ReactNode>(null);
