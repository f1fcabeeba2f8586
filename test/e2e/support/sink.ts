import { expect } from '@playwright/test';
import { getUrls } from './urls';

type SinkMessage = {
  channel: 'email' | 'sms' | 'whatsapp';
  recipient: string;
  text: string;
  subject?: string;
  html?: string;
};

/** Returns the messages sent to an email address or E.164 number, oldest first. */
export async function readMessages(recipient: string): Promise<SinkMessage[]> {
  const response = await fetch(`${getUrls().sink}/messages`);
  const messages: SinkMessage[] = await response.json();
  return messages.filter(message => message.recipient === recipient);
}

/** Waits for the recipient's first message. */
export async function waitForMessage(recipient: string): Promise<SinkMessage> {
  await expect
    .poll(
      async () => (await readMessages(recipient)).length,
      `messages to ${recipient}`,
    )
    .toBeGreaterThan(0);
  return (await readMessages(recipient))[0];
}

export async function waitForCode(recipient: string): Promise<string> {
  const { text } = await waitForMessage(recipient);
  const [code] = text.match(/\b\d{6}\b/) ?? [];
  if (!code) throw new Error(`message has no 6-digit code: ${text}`);
  return code;
}
