import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useServices } from '../../hooks/useServices';
import type { OpenDialog, PromptOptions } from '../../store/dialogStore';
import { formatUserMessage, getUserMessage } from '../../utils/appError';
import { TextField } from '../controls/TextField';
import { ConfirmButtons } from './ConfirmButtons';

interface PromptContentProps {
  options: PromptOptions;
  close: OpenDialog['close'];
}

export function PromptContent({ options, close }: PromptContentProps) {
  const { phone, logger } = useServices();
  const isLandscape = useIsLandscape();
  const [text, setText] = useState(options.initialText ?? '');
  const [errorMessage, setErrorMessage] = useState<string>();

  function rejectText(message: string) {
    phone.playHaptic('rejection');
    setErrorMessage(message);
  }

  const submitText = useAction(async () => {
    const input = options.parseText(text);
    if (!input.isValid) {
      rejectText(input.message);
      return;
    }
    try {
      await options.submit(input.value);
      close(true);
    } catch (error) {
      logger.logError('prompt', error);
      rejectText(formatUserMessage(getUserMessage(error)));
    }
  });

  return (
    <>
      <TextField
        testID="dialog-input"
        label={options.fieldLabel}
        autoFocus
        autoCapitalize={options.autoCapitalize}
        inputMode={options.inputMode}
        multiline={options.isMultiline}
        style={options.isMultiline && [styles.multilineInput, { height: isLandscape ? 56 : 96 }]}
        selectTextOnFocus
        value={text}
        errorMessage={errorMessage}
        onChangeText={(newText) => {
          setText(newText);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={() => submitText.run()}
      />
      <ConfirmButtons
        options={options}
        isBusy={submitText.isPending}
        onCancel={() => close(false)}
        onConfirm={submitText.run}
      />
    </>
  );
}

const styles = StyleSheet.create({
  multilineInput: { paddingVertical: 8, textAlignVertical: 'top' },
});
