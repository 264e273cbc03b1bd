import type { Message } from '@/i18n/types';

/** An export or a restore was refused for a cause that `userMessage` explains. */
export class TransferError extends Error {
  constructor(
    readonly userMessage: Message,
    options?: ErrorOptions,
  ) {
    super(`${userMessage.key} ${JSON.stringify(userMessage.params ?? {})}`, options);
  }
}
