import CopyIcon from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useCopyText } from '@/hooks/useCopyText';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';

/** Shows a code that the user must write down or copy. */
export function CodeCard({ label, code }: { label: string; code: string }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const isCompact = useIsCompactScreen();
  return (
    <Card>
      <Text variant="overline" color="textMuted" align="center">
        {label}
      </Text>
      <Text selectable isTabular variant={isCompact ? 'button' : 'heading'} align="center">
        {code}
      </Text>
      <Button
        isSmall
        variant="secondary"
        icon={CopyIcon}
        label={t('security.copy')}
        onPress={() => copyText(code)}
      />
    </Card>
  );
}
