import { AppText } from '../../components/text/AppText';
import { ConnectionNotice } from '../../components/connection/ConnectionNotice';
import { UnsupportedFirmwareNotice } from '../../components/connection/UnsupportedFirmwareNotice';
import { EmptyState } from '../../components/feedback/EmptyState';
import { BLOCK_MESSAGES } from '../../constants/blockMessages';
import type { BlockReason } from '../../domain/guards/guards';

export function BlockedState({ reason }: { reason: BlockReason }) {
  if (reason === 'firmwareUnsupported') return <UnsupportedFirmwareNotice />;
  if (reason === 'notConnected') {
    return (
      <>
        <ConnectionNotice />
        <EmptyState
          icon="unlink"
          tone="secondary"
          title="Writing needs the controller"
          detail="Once it is connected, you can review the changes here."
        />
      </>
    );
  }
  return (
    <EmptyState
      icon={reason === 'engineRunning' ? 'power-off' : 'hourglass-half'}
      tone="warning"
      {...BLOCK_MESSAGES[reason]}
    >
      <AppText variant="caption" tone="secondary">
        The review then opens by itself.
      </AppText>
    </EmptyState>
  );
}
