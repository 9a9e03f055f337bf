import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { EqualColumns } from '../../../components/layout/EqualColumns';
import { LabeledValue } from '../../../components/readout/LabeledValue';
import { AppText } from '../../../components/text/AppText';
import { CELL_MESSAGES, FINDING_MESSAGES } from '../../../constants/suggestionMessages';
import { formatInUnit } from '../../../domain/display/units';
import type { CellPosition, TableAxes } from '../../../domain/fuelMap/trimTable';
import type { CellReview } from '../../../domain/trimSuggestion/cellReview';
import { useChannelUnit } from '../../../hooks/usePreferences';
import { formatNumber, formatSigned } from '../../../utils/format';
import { BottomSheet } from '../sheets/BottomSheet';
import { formatCellTitle } from '../sheets/CellSheet';
import { formatMeasuredMixture } from './tuningTexts';

interface CellReviewSheetProps {
  axes: TableAxes;
  position: CellPosition;
  review: CellReview;
  /** Starts a selection with this cell, to apply only part of the suggestion. */
  onSelect: () => void;
  onClose: () => void;
}

function describeTrim({ trim, pendingChange, appliedTrim }: CellReview): string {
  const change = pendingChange === 0 ? '' : ` → ${formatSigned(trim + pendingChange)}`;
  const ridden = appliedTrim === trim ? '' : ` · ridden with ${formatSigned(appliedTrim)} %`;
  return `Trim ${formatSigned(trim)}${change} %${ridden}`;
}

function listMessages({ status, isLeanUnderLoad }: CellReview) {
  const message = CELL_MESSAGES[status];
  if (!isLeanUnderLoad || message.tone === 'danger') return [message];
  const { leanUnderLoad } = FINDING_MESSAGES;
  return status === 'needsMoreFuel' ? [leanUnderLoad] : [leanUnderLoad, message];
}

export function CellReviewSheet(props: CellReviewSheetProps) {
  const { axes, position, review, onSelect, onClose } = props;
  const { targetAfr, coverageSeconds, pendingChange } = review;
  const unit = useChannelUnit('afr');
  const renderValue = (label: string, text: string, unitSymbol: string) => (
    <LabeledValue label={label} unitSymbol={unitSymbol}>
      <AppText testID="cell-figure" variant="readout">
        {text}
      </AppText>
    </LabeledValue>
  );
  return (
    <BottomSheet
      title={formatCellTitle(axes, position)}
      subtitle={describeTrim(review)}
      action={pendingChange !== 0 && <Button label="Select this cell" onPress={onSelect} />}
      onClose={onClose}
    >
      <EqualColumns>
        {renderValue('Target', formatInUnit(targetAfr, unit), unit.symbol)}
        {renderValue('Measured', formatMeasuredMixture(review, unit), unit.symbol)}
        {renderValue('Data', formatNumber(coverageSeconds, coverageSeconds < 10 ? 1 : 0), 's')}
      </EqualColumns>
      {listMessages(review).map(({ tone, title, detail }) => (
        <Notice key={title} tone={tone} title={title} detail={detail} />
      ))}
    </BottomSheet>
  );
}
