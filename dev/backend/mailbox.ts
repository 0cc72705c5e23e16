import axios from 'axios';
import {setTimeout as sleep} from 'node:timers/promises';

import type {Backend} from './configuration';

const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 300;
const CODE_PATTERN = /\b\d{6}\b/;

interface Message {
  id: string;
  text: string;
}

/**
 * Waits for a message to `email` and returns its one-time code. Deletes the
 * messages to `email`, so the next call waits for a new one.
 */
export async function readMailedCode(
  {mailUrl}: Backend,
  email: string,
): Promise<string> {
  const mailbox = axios.create({baseURL: `${mailUrl}/api`, proxy: false});

  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const {data: messages} = await mailbox.get<Message[]>('/email', {
      params: {'to.address': email},
    });
    const code = messages.at(-1)?.text.match(CODE_PATTERN)?.[0];
    if (code !== undefined) {
      await Promise.all(messages.map(({id}) => mailbox.delete(`/email/${id}`)));
      return code;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(
    `No message with a code reached ${email} within ${MAX_POLL_COUNT * POLL_INTERVAL_MS} ms`,
  );
}
