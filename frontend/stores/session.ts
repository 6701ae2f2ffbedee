import type { User } from '@smart-trainer/core/account/auth';
import { create } from 'zustand';

interface SessionState {
  /** Once `signedIn`, the profile and the library are loaded: a null profile means Onboarding. */
  status: 'starting' | 'signedOut' | 'signedIn';
  user: User | null;
  /** How many things, such as a ride, must not be interrupted just now. */
  holds: number;
  /** The server has ended the session. The app follows once nothing holds it. */
  expired: boolean;
}

export const useSession = create<SessionState>(() => ({
  status: 'starting',
  user: null,
  holds: 0,
  expired: false,
}));
