import type { SignedEntry } from './signing-forms';
import type { SigningOptions } from './signing-options';
import type { SigningWarning } from './signing-warnings';

export type SigningModal = 'confirmGiven' | 'given' | 'notGiven' | 'postpone' | 'report' | 'effect';

/** The state and handlers of Administration detail's buttons and sheets. */
export type AdministrationActions = {
  options: SigningOptions;
  openModal: SigningModal | null;
  showModal: (modal: SigningModal) => void;
  closeModal: () => void;
  onModalHidden: () => void;
  getGivenWarnings: (actedAt: number | null) => SigningWarning[];
  notGivenWarnings: SigningWarning[];
  /** Signs at once, or opens the form or confirmation that the dose needs. */
  startGiven: () => Promise<void>;
  saveGiven: (entry: SignedEntry) => Promise<void>;
  saveNotGiven: (entry: SignedEntry) => Promise<void>;
  savePostponement: (minutes: number) => Promise<void>;
  saveReport: (entry: SignedEntry) => Promise<void>;
  saveEffect: (effect: string) => Promise<void>;
};
