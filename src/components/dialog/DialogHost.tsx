import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { DialogsContext } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { createDialogs, type OpenDialog } from '../../store/dialogStore';
import { Button } from '../controls/Button';
import { ConfirmButtons } from './ConfirmButtons';
import { DialogFrame } from './DialogFrame';
import { MenuContent } from './MenuContent';
import { PromptContent } from './PromptContent';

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

/** Provides `useDialogs` to `children`, and draws the current dialog over them. */
export function DialogHost({ children }: { children: ReactNode }) {
  const { backgroundErrors } = useServices();
  const [dialogs] = useState(createDialogs);
  const dialog = useStore(dialogs.store, ({ queue }) => queue[0]);

  useEffect(() => backgroundErrors.subscribe(dialogs.showError), [backgroundErrors, dialogs]);

  return (
    <DialogsContext value={dialogs}>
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
    </DialogsContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
