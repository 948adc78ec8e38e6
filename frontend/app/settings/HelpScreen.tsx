import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { BackButton } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TopicCard, type TopicCardProps } from '@/components/ui/TopicCard';
import { DRIVE_MIN_BATTERY_PCT, PLAY_MIN_BATTERY_PCT } from '@/constants/limits';

const TOPICS: TopicCardProps[] = [
  {
    icon: 'bluetooth',
    title: 'Pairing your robot',
    text: 'Switch the robot on, keep it close and tap Pair robot on Home. It talks to one phone at a time, so if it won’t connect, close Pouncer on any other phone in the house.',
  },
  {
    icon: 'eye',
    title: 'Watch the first play',
    text: 'Stay for the first session and start on Gentle. Clear cables and small things from the floor, and shut off stairs. Leave your pet alone with the robot only once they’re at ease with it.',
  },
  {
    icon: 'cut',
    title: 'What “cut short” means',
    text: 'When you leave home, your phone loses touch with the robot, which plays on by itself. The entry says “cut short” until you’re back and open Pouncer, then fills in with what really happened. The mark stays only if the robot ran out of battery, lost power or had a problem.',
  },
  {
    icon: 'battery-half',
    title: 'Battery',
    text: `Play mode needs at least ${PLAY_MIN_BATTERY_PCT}%, and driving needs at least ${DRIVE_MIN_BATTERY_PCT}%. Charge the robot before a long session.`,
  },
  {
    icon: 'phone-portrait',
    title: 'Diaries are kept per phone',
    text: 'A play is written to the diary of the phone that started it. Only photos are uploaded to your account. To move to a new phone, save a backup in Settings and restore it there.',
  },
];

export function HelpScreen({ navigation }: RootScreenProps<'Help'>): ReactElement {
  return (
    <ScrollScreen title="Help" headerLeft={<BackButton />}>
      {TOPICS.map((topic) => (
        <TopicCard key={topic.title} {...topic} />
      ))}
      <Button
        label="Go to backups"
        variant="secondary"
        icon="archive-outline"
        onPress={() => navigation.navigate('Backup')}
      />
    </ScrollScreen>
  );
}
