import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/components/ui/BackButton';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

interface Props {
  title: string;
  illustration: ReactNode;
  heading: string;
  message: string;
  children: ReactNode;
}

/** A pushed screen with a picture and an explanation above its form. */
export function AuthFormScreen({
  title,
  illustration,
  heading,
  message,
  children,
}: Props): ReactElement {
  return (
    <ScrollScreen title={title} headerLeft={<BackButton />} hero={illustration}>
      <View style={styles.introduction}>
        <Text role="heading" variant="title" isCentered>
          {heading}
        </Text>
        <Text variant="label" color="textMuted" isCentered>
          {message}
        </Text>
      </View>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, marginTop: SPACING.xs },
});
