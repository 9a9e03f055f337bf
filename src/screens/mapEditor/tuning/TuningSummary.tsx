import compact from 'lodash/compact';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { TONE_ICONS } from '../../../components/feedback/Notice';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import type { SuggestionMessage } from '../../../constants/suggestionMessages';
import { SESSION_CONFLICT_MESSAGES } from '../../../constants/tuningMessages';
import type { CellReview } from '../../../domain/trimSuggestion/cellReview';
import type { Finding } from '../../../domain/trimSuggestion/findings';
import { useTuning } from '../../../hooks/useTuning';
import type { Tuning } from '../../../services/tuning/tuningStore';
import { CONTROL_RADIUS } from '../../../theme/metrics';
import { getTintStyle } from '../../../theme/palette';
import { usePalette } from '../../../theme/paletteContext';
import { getElement } from '../../../utils/getElement';
import { FindingsSheet } from './FindingsSheet';
import { describeDivergence, describeFindings, describeProgress } from './tuningTexts';

/** As many as fit in two lines on a small phone. */
const MAX_TITLE_COUNT = 2;

function limitTitles(titles: string[]): string[] {
  const hiddenCount = titles.length - MAX_TITLE_COUNT;
  return hiddenCount > 0 ? [...titles.slice(0, MAX_TITLE_COUNT), `${hiddenCount} more`] : titles;
}

interface TuningSummaryProps {
  tuning: Tuning;
  reviews: CellReview[][];
}

/** Leads with the main finding and names the others. A tap explains them all. */
export const TuningSummary = memo(function TuningSummary({ tuning, reviews }: TuningSummaryProps) {
  const palette = usePalette();
  const conflict = useTuning((state) => state.conflict);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const messages = compact<SuggestionMessage & { finding?: Finding }>([
    conflict && { tone: 'danger', ...SESSION_CONFLICT_MESSAGES[conflict] },
    ...describeFindings(tuning),
  ]);
  messages.splice(1, 0, ...compact([describeDivergence(tuning, reviews)]));
  const { tone, title } = getElement(messages, 0);
  const otherTitles = messages
    .slice(1)
    .filter(({ finding }) => finding !== 'changesSuggested')
    .map((message) => message.title);

  return (
    <>
      <Touchable
        testID="tuning-summary"
        style={[styles.summary, getTintStyle(palette, tone)]}
        onPress={() => setIsSheetOpen(true)}
      >
        <Icon name={TONE_ICONS[tone]} tone={tone} size={18} />
        <View aria-live="polite" style={styles.text}>
          <AppText
            variant="strong"
            tone={tone === 'secondary' ? 'text' : tone}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </AppText>
          <AppText variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {[
              conflict ? 'Cannot be applied' : describeProgress(reviews),
              ...limitTitles(otherTitles),
            ].join(' · ')}
          </AppText>
        </View>
        <Icon name="chevron-right" tone="secondary" size={13} />
      </Touchable>
      {isSheetOpen && (
        <FindingsSheet tuning={tuning} messages={messages} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  summary: {
    paddingHorizontal: 12,
    paddingVertical: 5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
