import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { SectionCard } from '../../components/layout/SectionCard';
import { AppText } from '../../components/text/AppText';
import { useAction } from '../../hooks/useAction';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import type { AlertName } from '../../platform/alertPlayer';
import { getElement } from '../../utils/getElement';
import { HotLimitRow } from './HotLimitRow';

/** Each test plays the next one, so that the rider learns to tell them apart. */
const PREVIEWS: { alert: AlertName; meaning: string }[] = [
  { alert: 'leanUnderLoad', meaning: 'the engine is lean' },
  { alert: 'coolantHot', meaning: 'the engine is too hot' },
  { alert: 'dataLost', meaning: 'the recording is losing data' },
  { alert: 'recordingStopped', meaning: 'the recording has stopped' },
];

export function WarningsCard() {
  const { alerts, preferences } = useServices();
  const isEnabled = usePreferences((state) => state.isAlertSoundEnabled);
  const [playedIndex, setPlayedIndex] = useState(-1);
  const playedMeaning = PREVIEWS[playedIndex]?.meaning;

  const setEnabled = useAction((isAlertSoundEnabled: boolean) =>
    preferences.update({ isAlertSoundEnabled }),
  );
  const playNextAlert = useAction(async () => {
    const index = (playedIndex + 1) % PREVIEWS.length;
    await alerts.preview(getElement(PREVIEWS, index).alert);
    setPlayedIndex(index);
  });

  return (
    <SectionCard title="Warnings">
      <HotLimitRow />
      <SwitchRow label="Sound and vibration" isOn={isEnabled} onChange={setEnabled.run} />
      <Button isCompact label="Test sound" icon="volume-up" onPress={() => playNextAlert.run()} />
      <AppText variant="caption" tone="secondary" aria-live="polite">
        {playedMeaning
          ? `That one means ${playedMeaning}. Tap again to hear the next sound.`
          : 'They play at your media volume, also with the screen locked or the phone on silent.'}
      </AppText>
    </SectionCard>
  );
}
