import type { Profile, Schemas } from '@/services/api';
import { createUserStore } from '@/store/userStores';

type OnboardingState = {
  challenge?: { id: string; request: Schemas['SignInCodeRequest']; resendAtMs: number };
  session?: Schemas['PendingSession'];
  profileForm?: Pick<Schemas['Registration'], 'displayName' | 'handle' | 'homeCountry'>;
  /** Held in memory between the PIN and the fingerprint offer, whose enrollment needs the PIN. */
  activation?: { token: string; profile: Profile; pin: string };
};

export const useOnboardingStore = createUserStore<OnboardingState>({});

export function clearOnboarding(): void {
  useOnboardingStore.setState({}, true);
}
