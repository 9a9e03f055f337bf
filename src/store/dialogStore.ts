import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { InputResult } from '../domain/input/inputResult';
import { getUserMessage, type UserMessage } from '../utils/appError';
import type { ReadonlyStore } from './readonlyStore';

interface DialogText {
  title: string;
  detail?: string;
}

export interface ConfirmOptions extends DialogText {
  confirmLabel: string;
  /** "Cancel" by default. */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface PromptOptions extends ConfirmOptions {
  fieldLabel: string;
  initialText?: string;
  autoCapitalize?: 'characters';
  inputMode?: 'numeric';
  isMultiline?: boolean;
  parseText: (text: string) => InputResult<string>;
  /** The prompt stays open, with its text and the error, if this rejects. */
  submit: (value: string) => Promise<unknown>;
}

export interface MenuItem {
  label: string;
  icon: string;
  isDestructive?: boolean;
  testID?: string;
  onPress: () => void;
}

interface MenuOptions extends DialogText {
  items: MenuItem[];
}

type DialogRequest =
  | ({ kind: 'message' } & DialogText)
  | ({ kind: 'confirm' } & ConfirmOptions)
  | ({ kind: 'prompt' } & PromptOptions)
  | ({ kind: 'menu' } & MenuOptions);

export interface OpenDialog {
  id: number;
  request: DialogRequest;
  close: (isConfirmed: boolean) => void;
}

/** Dialogs show one at a time, in the order of their requests. */
export interface Dialogs {
  store: ReadonlyStore<{ queue: OpenDialog[] }>;
  showMessage: (message: UserMessage) => void;
  showError: (error: unknown) => void;
  showMenu: (options: MenuOptions) => void;
  /** Resolves to false if the rider cancels. */
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** `detail` says what would be lost. */
  confirmDiscard: (detail: string) => Promise<boolean>;
  /** Resolves to true after `submit` has succeeded, and to false if the rider cancels. */
  prompt: (options: PromptOptions) => Promise<boolean>;
  /** Cancels every dialog but the messages, which do not depend on the screen that opened them. */
  cancelQuestions: () => void;
}

export function createDialogs(): Dialogs {
  const store = createStore<{ queue: OpenDialog[] }>(() => ({ queue: [] }));
  let lastDialogId = 0;

  const isQueued = ({ title, detail }: DialogText) =>
    store
      .getState()
      .queue.some(({ request }) => request.title === title && request.detail === detail);

  function openDialog(request: DialogRequest, isBusy?: () => boolean) {
    // A double tap or a repeating failure requests the same dialog twice.
    if (isQueued(request)) return Promise.resolve(false);
    return new Promise<boolean>((resolve) => {
      const id = ++lastDialogId;
      function close(isConfirmed: boolean) {
        if (isBusy?.()) return;
        store.setState(({ queue }) => ({ queue: queue.filter((dialog) => dialog.id !== id) }));
        resolve(isConfirmed);
      }
      store.setState(({ queue }) => ({ queue: [...queue, { id, request, close }] }));
    });
  }

  /** A submission cannot be cancelled, so Android's back button must not appear to cancel it. */
  function openPrompt(options: PromptOptions) {
    const submission = new Mutex();
    const submit = (value: string) => submission.runExclusive(() => options.submit(value));
    return openDialog({ kind: 'prompt', ...options, submit }, () => submission.isLocked());
  }

  return {
    store,
    showMessage: (message) => void openDialog({ kind: 'message', ...message }),
    showError: (error) => void openDialog({ kind: 'message', ...getUserMessage(error) }),
    showMenu: (options) => void openDialog({ kind: 'menu', ...options }),
    confirm: (options) => openDialog({ kind: 'confirm', ...options }),
    confirmDiscard: (detail) =>
      openDialog({
        kind: 'confirm',
        title: 'Discard changes?',
        detail,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }),
    prompt: openPrompt,
    cancelQuestions() {
      for (const { request, close } of store.getState().queue) {
        if (request.kind !== 'message') close(false);
      }
    },
  };
}
