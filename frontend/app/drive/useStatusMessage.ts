import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const DURATIONS_MS = { success: 1_500, warning: 4_000 };

export interface StatusMessage {
  text: string;
  tone: keyof typeof DURATIONS_MS;
}

export type ShowStatusMessage = (text: string, tone: StatusMessage['tone']) => void;

/** Holds a brief message. The app's snackbar would cover the controls and take their touches. */
export function useStatusMessage(): [StatusMessage | null, ShowStatusMessage] {
  const [message, setMessage] = useState<StatusMessage | null>(null);

  useEffect(() => {
    if (!message) return undefined;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeout = setTimeout(() => setMessage(null), DURATIONS_MS[message.tone]);
    return () => clearTimeout(timeout);
  }, [message]);

  return [message, (text, tone) => setMessage({ text, tone })];
}
