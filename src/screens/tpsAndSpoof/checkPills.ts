import type { StatusPillProps } from '../../components/text/StatusPill';
import type { ControllerCheck } from '../../domain/writeLog/controllerCheck';

export const CHECK_PILLS: Record<ControllerCheck['kind'], StatusPillProps> = {
  unverified: { label: 'Not verified', tone: 'danger' },
  changed: { label: 'Changed', tone: 'warning' },
};
