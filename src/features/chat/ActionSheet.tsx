import type { LucideIcon } from 'lucide-react-native';

import type { Action } from '@/components/Action';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Sheet } from '@/components/Sheet';
import type { SheetState } from '@/components/SheetModal';

type SheetAction = Action & { icon: LucideIcon; tone?: 'error' };

type Props = SheetState & { title: string; actions: (SheetAction | false | undefined)[] };

/** A menu that closes before it runs the chosen action. It omits the falsy entries of `actions`. */
export function ActionSheet({ actions, ...sheetProps }: Props) {
  function renderAction({ label, icon, tone, onPress }: SheetAction) {
    return (
      <ListItem
        key={label}
        title={label}
        titleColor={tone}
        leading={<IconBadge icon={icon} tone={tone} />}
        onPress={() => {
          sheetProps.onClose();
          onPress();
        }}
      />
    );
  }

  return (
    <Sheet {...sheetProps}>
      <ListGroup>{actions.map((action) => action && renderAction(action))}</ListGroup>
    </Sheet>
  );
}
