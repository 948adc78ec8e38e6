import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createNativeAdapters } from '@/app/nativeAdapters';
import { getApiUrl } from '@/constants/environment';

const adapters = createNativeAdapters(getApiUrl());

registerRootComponent(() => createElement(App, { adapters }));
