import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { WelcomeScreen } from './WelcomeScreen';
import type { AuthRoutes, AuthScreenProps } from './authRoutes';

const Stack = createNativeStackNavigator<AuthRoutes>();

interface Props {
  signInScreen?: ComponentType<AuthScreenProps<'SignIn'>>;
}

/** A sign-in screen, and the password reset screens that follow it. */
export function AuthNavigator({ signInScreen = WelcomeScreen }: Props): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={signInScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
