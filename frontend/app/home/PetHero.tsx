import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GoalCelebration } from './GoalCelebration';
import { PetSwitcher } from './PetSwitcher';

import { PetAvatar } from '@/components/PetAvatar';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useDailyProgress } from '@/hooks/useHistory';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import type { Pet } from '@/lib/models';

const RING_SIZE = 216;
const SHORT_SCREEN_RING_SIZE = 136;
const AVATAR_INSET = 20;

export function PetHero({ pet }: { pet: Pet }): ReactElement {
  const navigation = useNavigation();
  const ringSize = useIsShortScreen() ? SHORT_SCREEN_RING_SIZE : RING_SIZE;
  const isCompact = useIsCompact();
  const progress = useDailyProgress(pet).data;
  const goalFraction = (progress?.todayMin ?? 0) / pet.dailyGoalMin;
  const isGoalReached = goalFraction >= 1;
  const streakDayCount = progress?.streakDayCount ?? 0;

  return (
    <>
      <PetSwitcher pet={pet} />
      <Touchable
        aria-label={`Edit ${pet.name}`}
        onPress={() => navigation.navigate('PetEdit', { petId: pet.id })}
      >
        <ProgressRing size={ringSize} progress={goalFraction}>
          <PetAvatar
            pet={pet}
            size={ringSize - 2 * AVATAR_INSET}
            mood={isGoalReached ? 'excited' : 'happy'}
            isHero
          />
        </ProgressRing>
        {isGoalReached && <GoalCelebration key={pet.id} />}
      </Touchable>
      <View style={styles.pills}>
        <Pill
          icon={isGoalReached ? 'checkmark-circle' : 'paw'}
          color={isGoalReached ? 'success' : 'accentText'}
          text={`${progress?.todayMin ?? '–'} of ${pet.dailyGoalMin} min today`}
        />
        {streakDayCount > 1 && (
          <Pill
            icon="flame"
            color="warning"
            text={isCompact ? `${streakDayCount} days` : `${streakDayCount}-day streak`}
          />
        )}
      </View>
    </>
  );
}

interface PillProps {
  icon: IconName;
  color: ColorName;
  text: string;
}

function Pill({ icon, color, text }: PillProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors.surface }]}>
      <Icon name={icon} size={17} color={color} />
      <Text variant="labelStrong" maxFontSizeMultiplier={1.5}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {
    marginTop: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
    borderRadius: RADIUS.pill,
  },
});
