import { useState } from 'react';
import { AppText } from '../../src/components/text/AppText';
import { Button } from '../../src/components/controls/Button';
import { EqualColumns } from '../../src/components/layout/EqualColumns';
import { TextField } from '../../src/components/controls/TextField';
import type { DevHost } from '../hosts/devHost';
import type { Simulator } from '../simulator/createSimulator';
import { buildFirmwareImage, parseImageVersion } from '../simulator/firmwareImage';
import { DEFAULT_OPTIONS } from '../simulator/options';

export interface PanelProps {
  simulator: Simulator;
  host: DevHost;
}

export function PanelActions({ simulator, host }: PanelProps) {
  const [replayStatus, setReplayStatus] = useState('');
  const [versionText, setVersionText] = useState('0.43.1');
  const version = versionText.trim();
  const isVersionValid = parseImageVersion(version) !== null;

  async function replayPickedFile() {
    try {
      const file = await host.files.pickFile();
      if (!file) return;
      simulator.replayCsv(new TextDecoder().decode(await file.readBytes(0, file.byteCount)));
      setReplayStatus(`Replaying ${file.name}. Choose an engine mode to end it.`);
    } catch (error) {
      setReplayStatus(String(error));
    }
  }

  function resetController() {
    simulator.setOptions(DEFAULT_OPTIONS);
    simulator.reboot();
  }

  return (
    <>
      <EqualColumns>
        <Button isCompact label="Replay CSV" onPress={() => void replayPickedFile()} />
        <Button isCompact label="Factory reset" onPress={resetController} />
      </EqualColumns>
      {replayStatus !== '' && <AppText variant="caption">{replayStatus}</AppText>}
      <TextField
        label="Firmware image version"
        value={versionText}
        onChangeText={setVersionText}
        errorMessage={isVersionValid ? undefined : 'Enter a version from 0.0 to 255.255.65535.'}
        trailing={
          isVersionValid && (
            <Button
              isCompact
              label="Download"
              onPress={() =>
                void host.saveFile(`mj1-${version}.bin`, buildFirmwareImage({ version }))
              }
            />
          )
        }
      />
    </>
  );
}
