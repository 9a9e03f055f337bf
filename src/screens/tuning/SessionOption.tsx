import { View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { Card } from '../../components/layout/Card';
import { Icon } from '../../components/text/Icon';
import { InfoRow } from '../../components/list/InfoRow';
import { Touchable } from '../../components/controls/Touchable';
import { SESSION_CONFLICT_MESSAGES } from '../../constants/tuningMessages';
import {
  formatSessionSize,
  formatSessionSubtitle,
  type SessionHeader,
} from '../../domain/recording/session';
import type { SessionConflict } from '../../domain/trimSuggestion/sessionConflict';
import { createThemedStyles } from '../../theme/paletteContext';

interface SessionOptionProps {
  session: SessionHeader;
  isSelected: boolean;
  isDisabled: boolean;
  conflict: SessionConflict | null;
  onPress: () => void;
}

export function SessionOption({
  session,
  isSelected,
  isDisabled,
  conflict,
  onPress,
}: SessionOptionProps) {
  const styles = useStyles();
  const details = [formatSessionSubtitle(session), formatSessionSize(session)].filter(Boolean);
  return (
    <Touchable
      role="checkbox"
      testID="session-row"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
    >
      <Card style={[styles.card, isSelected && styles.selectedCard]}>
        <InfoRow
          title={session.name}
          titleTone={conflict ? 'secondary' : 'text'}
          leading={
            <View
              style={[
                styles.marker,
                !conflict && styles.checkbox,
                isSelected && styles.checkedCheckbox,
              ]}
            >
              {isSelected && <Icon name="check" tone="onFill" size={13} />}
              {conflict && <Icon name="ban" tone="secondary" size={20} />}
            </View>
          }
        >
          {details.map((detail) => (
            <AppText key={detail} variant="caption" tone="secondary">
              {detail}
            </AppText>
          ))}
          {conflict && (
            <AppText variant="caption" tone="warning">
              {SESSION_CONFLICT_MESSAGES[conflict].title}
            </AppText>
          )}
        </InfoRow>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: { paddingVertical: 12 },
  selectedCard: { borderColor: palette.accent },
  marker: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center' },
  checkbox: { borderRadius: 7, borderWidth: 2, borderColor: palette.secondary },
  checkedCheckbox: { borderColor: palette.accentFill, backgroundColor: palette.accentFill },
}));
