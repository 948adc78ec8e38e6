import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { DevApp } from './DevApp';

// In a browser, social sign-in returns to a popup window, which passes the result on and closes.
if (maybeCompleteAuthSession().type !== 'success') registerRootComponent(DevApp);
