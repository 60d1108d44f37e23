import CopyIcon from 'lucide-react-native/icons/copy';
import HeadsetIcon from 'lucide-react-native/icons/headset';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { useCopyText } from '@/hooks/useCopyText';
import { size, useTheme } from '@/theme';

import { insertBreakOpportunity } from './contactLabels';
import { useSupportQuery } from './queries';

/** Renders nothing if the operator has configured no contact. */
export function SupportContact() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const copyText = useCopyText();
  const contact = useSupportQuery().data?.contact;
  if (!contact) return null;
  return (
    <ListGroup>
      <ListItem
        title={t('security.support')}
        subtitle={insertBreakOpportunity(contact)}
        accessory={<CopyIcon size={size.iconSmall} color={colors.primary} />}
        leading={<IconBadge icon={HeadsetIcon} />}
        onPress={() => copyText(contact)}
      />
    </ListGroup>
  );
}
