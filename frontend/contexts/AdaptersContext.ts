import { createRequiredContext } from './requiredContext';

import type { Adapters } from '@/services/adapters/types';

export const [AdaptersContext, useAdapters] = createRequiredContext<Adapters>('AdaptersContext');
