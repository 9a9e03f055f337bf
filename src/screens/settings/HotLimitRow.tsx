import { Button } from '../../components/controls/Button';
import { InfoRow } from '../../components/list/InfoRow';
import { formatInUnit } from '../../domain/display/units';
import { acceptInput } from '../../domain/input/inputResult';
import { parseNumberInput } from '../../domain/input/numberInput';
import {
  convertToCelsius,
  DEFAULT_HOT_LIMIT_C,
  getHotLimitRule,
} from '../../domain/warnings/hotLimit';
import { useChannelUnit } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { useLinkedDevice } from '../../hooks/useConnection';

/** The limit belongs to one engine, so the row needs a linked controller. */
export function HotLimitRow() {
  const { dialogs, warningSettings } = useServices();
  const unit = useChannelUnit('coolantC');
  const device = useLinkedDevice();
  if (!device) return null;

  const limitText = formatInUnit(device.hotLimitC ?? DEFAULT_HOT_LIMIT_C, unit);
  const defaultText = `${formatInUnit(DEFAULT_HOT_LIMIT_C, unit)} ${unit.symbol}`;
  const openPrompt = () =>
    void dialogs.prompt({
      title: 'Hot limit',
      detail: `${defaultText} suits a liquid-cooled engine. An air-cooled one runs hotter: see its manual.`,
      fieldLabel: `Warn from, in ${unit.symbol}`,
      initialText: limitText,
      inputMode: 'numeric',
      confirmLabel: 'Save',
      parseText(text) {
        const input = parseNumberInput(text, getHotLimitRule(unit));
        return input.isValid ? acceptInput(String(input.value)) : input;
      },
      submit: (text) =>
        warningSettings.saveHotLimit(device.serial, convertToCelsius(Number(text), unit)),
    });

  return (
    <InfoRow
      leading={null}
      title="Hot limit"
      subtitle="Raise it if air-cooled"
      trailing={
        <Button
          isCompact
          icon="pen"
          label={`${limitText} ${unit.symbol}`}
          aria-label={`Hot limit, ${limitText} ${unit.symbol}`}
          onPress={openPrompt}
        />
      }
    />
  );
}
