import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface MailMessage {
  recipients: string[];
  subject: string;
  text: string;
}

/** Accepts and prints any mail. `GET /messages` on `inboxPort` lists it, oldest first. */
export function startMailSink(hostname: string, smtpPort: number, inboxPort: number): void {
  const messages: MailMessage[] = [];

  new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        messages.push({ recipients, subject, text });
        console.log(`[mail] To: ${recipients.join(', ')}\n[mail] Subject: ${subject}\n\n${text}`);
        callback();
      }, callback);
    },
  })
    .on('error', (error) => console.error(`[mail] ${error.message}`))
    .listen(smtpPort, hostname);

  const inbox = new Hono().get('/messages', (context) => context.json(messages));
  serve({ fetch: inbox.fetch, hostname, port: inboxPort });
}
