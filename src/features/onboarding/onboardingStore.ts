import type { Profile, Schemas } from '@/services/api';
import type { CodeChallenge } from '@/services/api/codeChallenge';
import { createUserStore } from '@/store/userStores';

export type Activation = { token: string; profile: Profile; pin: string };

type OnboardingState = {
  challenge?: CodeChallenge & { request: Schemas['SignInCodeRequest'] };
  session?: Schemas['PendingSession'];
  profileForm?: Pick<Schemas['Registration'], 'displayName' | 'handle' | 'homeCountry'>;
  /** Held in memory for the recovery code and fingerprint offers, which need the PIN. */
  activation?: Activation;
};

export const useOnboardingStore = createUserStore<OnboardingState>({});

export function clearOnboarding(): void {
  useOnboardingStore.setState({}, true);
}
