import type { InterruptionReason, Mood, PlaySession } from './models';
import { getMood } from './mood';
import { formatCount, toMinutes } from './quantities';

/** `playId` selects the template, so a play session always gets the same one. */
export type DiaryFacts = Pick<
  PlaySession,
  'playId' | 'activeSec' | 'interactions' | 'interruptionReason'
>;

interface Phrases {
  /** "18 minutes", "1 minute" or "less than a minute". */
  duration: string;
  /** "42 times" or "once". */
  times: string;
  /** "42 pounces" or "1 pounce". */
  pounces: string;
}

interface Template {
  text(phrases: Phrases): string;
  summary(phrases: Phrases): string;
}

type Templates = [Template, ...Template[]];

const TEMPLATES_BY_MOOD: Record<Mood, Templates> = {
  calm: [
    {
      text: (p) => `I took it easy today. I played for ${p.duration} and pounced ${p.times}.`,
      summary: (p) => `A quiet one: ${p.pounces}.`,
    },
    {
      text: (p) => `No rush today. I played for ${p.duration} and pounced ${p.times}.`,
      summary: (p) => `No rush. I pounced ${p.times}.`,
    },
    {
      text: (p) => `I played for ${p.duration} and pounced ${p.times}, all at my own pace.`,
      summary: (p) => `${p.pounces}, at my own pace.`,
    },
  ],
  happy: [
    {
      text: (p) => `Today I played for ${p.duration} and pounced ${p.times}.`,
      summary: (p) => `I pounced ${p.times}. Good day.`,
    },
    {
      text: (p) => `That was fun! I played for ${p.duration} and pounced ${p.times}.`,
      summary: (p) => `${p.pounces}. That was fun!`,
    },
    {
      text: (p) => `I played for ${p.duration} and pounced ${p.times}. Same again tomorrow?`,
      summary: (p) => `${p.pounces}. Same again?`,
    },
  ],
  excited: [
    {
      text: (p) => `What a game! I played for ${p.duration} and pounced ${p.times}.`,
      summary: (p) => `${p.pounces}. What a game!`,
    },
    {
      text: (p) => `I played for ${p.duration} and pounced ${p.times}. Again, again!`,
      summary: (p) => `${p.pounces}. Again, again!`,
    },
    {
      text: (p) => `You should have seen me! I played for ${p.duration} and pounced ${p.times}.`,
      summary: (p) => `Look at me: ${p.pounces}!`,
    },
  ],
};

// With no interaction, nothing shows that the pet played, so these say only that the robot did.
const NO_INTERACTION_TEMPLATES: Templates = [
  {
    text: (p) => `The robot played for ${p.duration}. I didn’t pounce this time.`,
    summary: () => 'No pounces this time.',
  },
  {
    text: (p) => `The robot played for ${p.duration}, and I let it be. Maybe next time.`,
    summary: () => 'I let the robot be.',
  },
];

const INTERRUPTION_CAUSES: Record<InterruptionReason, string> = {
  linkLost: 'the robot went out of range',
  batteryDepleted: 'the battery ran out',
  fault: 'the robot had a problem',
  powerLost: 'the robot lost power',
  notFound: 'the robot has no record of the rest',
};

/** Returns the text of a diary entry, in the pet's voice. */
export function getDiaryText(facts: DiaryFacts): string {
  const phrases = getPhrases(facts);
  if (!facts.interruptionReason) return selectTemplate(facts).text(phrases);

  const progress =
    facts.interactions === 0
      ? `The robot had played for ${phrases.duration}, and I hadn’t pounced yet.`
      : `I had played for ${phrases.duration} and pounced ${phrases.times}.`;
  return facts.interruptionReason === 'linkLost'
    ? `This page was cut short when the phone lost touch with the robot. ${progress}`
    : `My playtime was cut short: ${INTERRUPTION_CAUSES[facts.interruptionReason]}. ${progress}`;
}

/** Returns the one-line summary for the diary list. */
export function getDiarySummary(facts: DiaryFacts): string {
  return facts.interruptionReason
    ? `Cut short: ${INTERRUPTION_CAUSES[facts.interruptionReason]}.`
    : selectTemplate(facts).summary(getPhrases(facts));
}

function selectTemplate(facts: DiaryFacts): Template {
  const templates =
    facts.interactions === 0 ? NO_INTERACTION_TEMPLATES : TEMPLATES_BY_MOOD[getMood(facts)];
  return templates[facts.playId % templates.length] ?? templates[0];
}

function getPhrases({ activeSec, interactions }: DiaryFacts): Phrases {
  return {
    duration: activeSec < 60 ? 'less than a minute' : formatCount(toMinutes(activeSec), 'minute'),
    times: interactions === 1 ? 'once' : `${interactions} times`,
    pounces: formatCount(interactions, 'pounce'),
  };
}
