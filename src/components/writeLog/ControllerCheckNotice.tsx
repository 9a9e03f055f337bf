import { formatSubjects, type ControllerCheck } from '../../domain/writeLog/controllerCheck';
import { useBlockReason } from '../../hooks/useBlockReason';
import { Notice } from '../feedback/Notice';
import { CheckActions } from './CheckActions';

interface ControllerCheckNoticeProps {
  check: ControllerCheck;
  /** Named in the title only. Each takes the place of `check` in turn. */
  laterChecks?: ControllerCheck[];
  /** False below another notice, which has the screen's main action. */
  isPrimary?: boolean;
}

export function ControllerCheckNotice({
  check,
  laterChecks = [],
  isPrimary = true,
}: ControllerCheckNoticeProps) {
  const blockReason = useBlockReason('read');
  const subjects = formatSubjects([check, ...laterChecks]);
  const heading =
    check.kind === 'unverified'
      ? ({ tone: 'danger', title: `Check the ${subjects} before you ride` } as const)
      : ({ tone: 'warning', title: `The controller’s ${subjects} changed` } as const);

  // Under a connection or firmware notice, more than the title would displace the instruments.
  if (blockReason === 'notConnected' || blockReason === 'firmwareUnsupported') {
    return <Notice {...heading} />;
  }
  return (
    <Notice {...heading} detail={check.detail}>
      <CheckActions
        check={check}
        isPrimary={isPrimary}
        shouldNameSubject={laterChecks.length > 0}
      />
    </Notice>
  );
}
