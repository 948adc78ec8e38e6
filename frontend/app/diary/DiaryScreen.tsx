import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function DiaryScreen(): ReactElement {
  return <Screen title="Diary">{null}</Screen>;
}
