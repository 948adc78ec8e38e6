import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function DriveScreen(): ReactElement {
  return <Screen title="Drive">{null}</Screen>;
}
