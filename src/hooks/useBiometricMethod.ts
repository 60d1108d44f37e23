import { useQuery } from '@tanstack/react-query';
import FingerprintPatternIcon from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFaceIcon from 'lucide-react-native/icons/scan-face';

import { getAdapters } from '@/services/adapters';
import { persistedQueryOptions } from '@/services/queryClient';

const METHOD_ICONS = { fingerprint: FingerprintPatternIcon, faceId: ScanFaceIcon };

/** Returns the icon of the phone's biometric method, and the i18next `context` that names it. */
export function useBiometricMethod() {
  const { data: method = 'fingerprint' } = useQuery({
    queryKey: ['biometricMethod'],
    queryFn: () => getAdapters().biometrics.getMethod(),
    networkMode: 'always',
    ...persistedQueryOptions,
  });
  return { context: method, icon: METHOD_ICONS[method] };
}
