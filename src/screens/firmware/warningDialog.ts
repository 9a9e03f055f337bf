import type { UpdateWarning } from '../../domain/firmware/firmwareUpdateRules';
import { isFirmwareSupported } from '../../domain/firmware/firmwareVersion';
import type { ConfirmOptions } from '../../store/dialogStore';

export function getWarningDialog(warning: UpdateWarning): ConfirmOptions {
  if (warning.kind === 'lowBattery') {
    return {
      title: 'Your phone’s battery is low',
      detail: `It is at ${warning.chargePct}\u00A0% and not charging. The update stops if the phone turns off, so plug it in if you can.`,
      confirmLabel: 'Continue',
    };
  }
  const consequence = isFirmwareSupported(warning.toVersion)
    ? 'You lose the fixes made since.'
    : 'Mainjet cannot tune with firmware this old.';
  return {
    title: 'Install older firmware?',
    detail: `This takes the controller from ${warning.fromVersion} back to ${warning.toVersion}. ${consequence}`,
    confirmLabel: 'Downgrade',
    isDestructive: true,
  };
}
