import { SAMPLE_NAMES } from '../../../audio/sampler/sampleNames';
import { useEngine } from '../../../hooks/audio/useEngine';
import { Pad } from '../controls/Pad';
import { PadGrid } from '../controls/PadGrid';

export function SamplerPads() {
  const { sampler } = useEngine();
  return (
    <PadGrid>
      {SAMPLE_NAMES.map(name => (
        <Pad
          key={name}
          label={`Kit ${name}`}
          text={name.toUpperCase()}
          textVariant="smallLabel"
          variant="tinted"
          pressedVariant="filled"
          color="drums"
          contentColor="drums"
          onPress={() => sampler.playSample(name)}
        />
      ))}
    </PadGrid>
  );
}
