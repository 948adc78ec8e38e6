import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { MailMessage } from '../../dev/servers/mailSink';

import { stack } from './stack';

/** Tests share one server, so each needs its own account. */
export function createUniqueEmail(): string {
  return `owner-${randomUUID().slice(0, 8)}@example.com`;
}

async function findLatestMailText(recipient: string): Promise<string> {
  const response = await fetch(`${stack.inboxUrl}/messages`);
  const messages: MailMessage[] = await response.json();
  return messages.filter(({ recipients }) => recipients.includes(recipient)).at(-1)?.text ?? '';
}

/** Waits until the mail sink has a message for `recipient`, and returns the latest one's text. */
export async function waitForMailText(recipient: string): Promise<string> {
  await expect.poll(() => findLatestMailText(recipient), `mail to ${recipient}`).not.toBe('');
  return findLatestMailText(recipient);
}
