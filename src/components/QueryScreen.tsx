import type { ComponentProps, ReactNode } from 'react';

import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

type Props<Data> = ComponentProps<typeof QueryView<Data>> & { title: string };

/** A `QueryView` whose children render their own `Screen`. `title` heads the other states. */
export function QueryScreen<Data>({ title, ...props }: Props<Data>): ReactNode {
  if (props.query.data !== undefined) return props.children(props.query.data);
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryView {...props} />
    </Screen>
  );
}
