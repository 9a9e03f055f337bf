import { acceptInput } from '../../domain/input/inputResult';
import { getElement } from '../../utils/getElement';
import { createDialogs, type PromptOptions } from '../dialogStore';

test('a prompt cannot be dismissed until its submission has settled', async () => {
  const dialogs = createDialogs();
  const result = dialogs.prompt({
    title: 'Rename',
    fieldLabel: 'Name',
    confirmLabel: 'Save',
    parseText: acceptInput,
    submit: () => Promise.reject(new Error('injected failure')),
  });
  const dialog = getElement(dialogs.store.getState().queue, 0);

  const submission = (dialog.request as PromptOptions).submit('Track day');
  dialog.close(false);
  expect(dialogs.store.getState().queue).toEqual([dialog]);

  await expect(submission).rejects.toThrow('injected failure');
  dialog.close(false);
  expect(await result).toBe(false);
});
