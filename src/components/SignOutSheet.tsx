import { useTranslation } from 'react-i18next';

import { signOut } from '@/services/session';

import { ConfirmationSheet } from './ConfirmationSheet';
import type { SheetState } from './SheetModal';

export function SignOutSheet(sheetProps: SheetState) {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      {...sheetProps}
      title={t('settings.signOutTitle')}
      message={t('settings.signOutMessage')}
      confirmLabel={t('settings.signOut')}
      onConfirm={() => void signOut()}
    />
  );
}
