import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { SettingsPage } from '../../platform/bluetoothAccess';
import { TRANSPORT_ERROR_MESSAGES, type TransportErrorCode } from '../../platform/transportError';
import { Button } from '../controls/Button';
import { EqualColumns } from '../layout/EqualColumns';
import { Notice } from '../feedback/Notice';

const SETTINGS_PAGES: Partial<Record<TransportErrorCode, SettingsPage>> = {
  bluetoothOff: 'bluetooth',
  staleBond: 'bluetooth',
  pairingFailed: 'bluetooth',
  permissionDenied: 'app',
  locationOff: 'location',
};

interface TransportProblemNoticeProps {
  code: TransportErrorCode;
  /** A further button. */
  children?: ReactNode;
}

/** Names a Bluetooth problem, with a shortcut to the system settings page that solves it. */
export function TransportProblemNotice({ code, children }: TransportProblemNoticeProps) {
  const openSettings = useAction(useServices().bluetooth.openSettings);
  const settingsPage = SETTINGS_PAGES[code];
  return (
    <Notice tone="warning" {...TRANSPORT_ERROR_MESSAGES[code]}>
      {Boolean(settingsPage ?? children) && (
        <EqualColumns>
          {settingsPage && (
            <Button
              isCompact
              label="Open settings"
              onPress={() => openSettings.run(settingsPage)}
            />
          )}
          {children}
        </EqualColumns>
      )}
    </Notice>
  );
}
