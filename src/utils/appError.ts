/** Text for the rider: what happened, then what to do next. */
export interface UserMessage {
  title: string;
  detail: string;
}

/** An anticipated failure. `message` is for developers and `userMessage` is for the rider. */
export class AppError extends Error {
  readonly userMessage: UserMessage;

  constructor(message: string, userMessage: UserMessage, options?: ErrorOptions) {
    super(message, options);
    this.userMessage = userMessage;
  }
}

const UNEXPECTED_ERROR_MESSAGE: UserMessage = {
  title: 'Something went wrong',
  detail: 'Try again. If it keeps happening, restart Mainjet.',
};

export function getUserMessage(error: unknown): UserMessage {
  return error instanceof AppError ? error.userMessage : UNEXPECTED_ERROR_MESSAGE;
}

/** `error`, then its cause, and so on. */
export function listCauseChain(error: unknown): unknown[] {
  // Iteration visits the added elements, and ends at a cycle.
  const chain = new Set([error]);
  for (const element of chain) {
    if (element instanceof Error && element.cause !== undefined) chain.add(element.cause);
  }
  return [...chain];
}

export const formatUserMessage = ({ title, detail }: UserMessage) => `${title}. ${detail}`;
