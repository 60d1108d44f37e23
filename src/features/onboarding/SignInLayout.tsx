import { Stack } from 'expo-router';
import { useEffect } from 'react';

import { clearOnboarding } from './onboardingStore';

export function SignInLayout() {
  // The store holds a token and the PIN, which must not outlive the sign-in screens.
  useEffect(() => clearOnboarding, []);
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="welcome" />
    </Stack>
  );
}
