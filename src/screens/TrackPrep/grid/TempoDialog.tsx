import { useField } from 'formik';
import { useState } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { z } from 'zod';
import { zTrackBpm } from '../../../api/generated/zod.gen';
import { Button } from '../../../components/Button';
import {
  DialogTextField,
  FormDialog,
} from '../../../components/form/FormDialog';
import { validateWithSchema } from '../../../components/form/validateWithSchema';
import { usePlatform } from '../../../contexts/AppServicesContext';
import { formatCount } from '../../../formatting/values';
import { Fill, Row } from '../../../theme/layout';
import { useEditor } from '../EditorContext';
import { parseBpm } from '../numberText';
import { PlayButton } from '../PlayButton';
import { addTap, estimateTappedBpm } from './tapTempo';

const TAP_LABEL = 'Tap the beat';

const validateForm = validateWithSchema(
  z.object({ bpm: z.string().transform(parseBpm).pipe(zTrackBpm) }),
  {
    bpm: `Enter a tempo from ${zTrackBpm.minValue} to ${zTrackBpm.maxValue} BPM.`,
  },
);

function TapButton() {
  const { device } = usePlatform();
  const [, , { setValue }] = useField<string>('bpm');
  const [tapTimesMs, setTapTimesMs] = useState<number[]>([]);

  function recordTap() {
    const nextTimesMs = addTap(tapTimesMs, Date.now());
    const bpm = estimateTappedBpm(nextTimesMs);
    device.playHaptic('impact');
    setTapTimesMs(nextTimesMs);
    if (bpm !== null) void setValue(String(bpm));
  }

  // Touch-down is on the beat; the time of the release varies.
  const tap = Gesture.Tap().runOnJS(true).onBegin(recordTap);

  return (
    <GestureDetector gesture={tap}>
      <Fill>
        <Button
          variant="accent"
          icon="gesture-tap"
          aria-label={TAP_LABEL}
          label={
            tapTimesMs.length === 0
              ? TAP_LABEL
              : formatCount(tapTimesMs.length, 'tap')
          }
        />
      </Fill>
    </GestureDetector>
  );
}

export function TempoDialog({ onClose }: { onClose(): void }) {
  const { draft, dispatch } = useEditor();
  const initialValues = { bpm: draft.values.bpm.toFixed(2) };

  function applyTempo({ bpm }: typeof initialValues) {
    // The text is rounded, so unchanged text must not replace the exact tempo.
    if (bpm !== initialValues.bpm)
      dispatch({ type: 'setBpm', bpm: parseBpm(bpm) });
  }

  return (
    <FormDialog
      title="Tempo"
      message="Type the tempo, or play the track and tap along for a few bars."
      initialValues={initialValues}
      validate={validateForm}
      onSubmit={applyTempo}
      onClose={onClose}
    >
      <DialogTextField name="bpm" label="BPM" inputMode="decimal" />
      <Row>
        <PlayButton />
        <TapButton />
      </Row>
    </FormDialog>
  );
}
