import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../hooks/useStore';
import type { OpenDialog } from '../../store/dialogStore';
import { Button } from '../controls/Button';
import { ConfirmButtons } from './ConfirmButtons';
import { DialogFrame } from './DialogFrame';
import { MenuContent } from './MenuContent';
import { PromptContent } from './PromptContent';
import { useServices } from '../../hooks/useServices';

function DialogContent({ request, close }: OpenDialog) {
  switch (request.kind) {
    case 'message':
      return <Button label="OK" variant="primary" onPress={() => close(true)} />;
    case 'confirm':
      return (
        <ConfirmButtons
          options={request}
          onCancel={() => close(false)}
          onConfirm={() => close(true)}
        />
      );
    case 'prompt':
      return <PromptContent options={request} close={close} />;
    case 'menu':
      return <MenuContent items={request.items} close={close} />;
  }
}

/** Draws the current dialog over `children`. A message waits for the next mount. */
export function DialogHost({ children }: { children: ReactNode }) {
  const { dialogs } = useServices();
  const dialog = useStore(dialogs.store, ({ queue }) => queue[0]);

  useEffect(() => dialogs.cancelQuestions, [dialogs]);

  return (
    <>
      <View aria-hidden={dialog !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {dialog && (
        <DialogFrame
          key={dialog.id}
          title={dialog.request.title}
          detail={dialog.request.detail}
          onDismiss={() => dialog.close(false)}
        >
          <DialogContent {...dialog} />
        </DialogFrame>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
