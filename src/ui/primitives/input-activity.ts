import { createContext, type ReactNode } from 'react';

/** Reports input that the root view cannot see as a touch: typing and assistive technology. */
export const InputActivityContext = createContext<() => void>(() => undefined);

/** The idle warning. A native modal covers the root view, so each modal renders it again. */
export const IdleWarningContext = createContext<ReactNode>(null);
