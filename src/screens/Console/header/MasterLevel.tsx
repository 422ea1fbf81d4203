import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { DEFAULT_MASTER_VOLUME } from '../../../audio/mixer/Mixer';
import { Knob } from '../../../components/Knob';
import { formatPercent } from '../../../formatting/values';
import { useEngine } from '../../../hooks/audio/useEngine';
import { Row, TOUCH_TARGET_SIZE } from '../../../theme/layout';
import { LevelMeter } from '../controls/LevelMeter';

const VOLUME_RANGE = {
  min: 0,
  max: 1,
  defaultValue: DEFAULT_MASTER_VOLUME,
  step: 0.05,
};

const MeterFrame = styled.View`
  height: 41px;
`;

export function MasterLevel() {
  const { mixer } = useEngine();
  const masterVolume = useStore(mixer.store, state => state.masterVolume);
  return (
    <Row $gap={1}>
      <Knob
        label="Master level"
        size={TOUCH_TARGET_SIZE}
        color="accent"
        range={VOLUME_RANGE}
        value={masterVolume}
        formatValue={formatPercent}
        onChange={volume => mixer.setMasterVolume(volume)}
      />
      <MeterFrame>
        <LevelMeter
          width={3}
          color="accent"
          getLevel={() => mixer.getMasterLevel()}
        />
      </MeterFrame>
    </Row>
  );
}
