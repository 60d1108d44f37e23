import { navigateBack } from '@/utils/navigation';

import { ForgotPinFlow } from './ForgotPinFlow';

export function ForgotPinScreen() {
  return <ForgotPinFlow onComplete={navigateBack} onExit={navigateBack} />;
}
