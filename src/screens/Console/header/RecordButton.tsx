import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { formatDuration } from '../../../formatting/values';
import { useEngine } from '../../../hooks/audio/useEngine';
import { useSampledState } from '../../../hooks/audio/useSampledState';
import { Row, TOUCH_TARGET_SIZE } from '../../../theme/layout';
import { Blink } from '../controls/Blink';
import { ConsoleText } from '../controls/ConsoleText';
import { Pad } from '../controls/Pad';
import { useNotice } from '../notices/useNotice';

const Frame = styled.View`
  width: 52px;
  height: ${TOUCH_TARGET_SIZE}px;
`;

const StopSymbol = styled.View`
  width: 9px;
  height: 9px;
  border-radius: 1px;
  background-color: ${({ theme }) => theme.colors.error};
`;

const RecordSymbol = styled(StopSymbol)`
  border-radius: 5px;
`;

export function RecordButton() {
  const navigation = useNavigation();
  const showNotice = useNotice();
  const { recorder } = useEngine();
  const isRecording = useStore(recorder.store, state => state.isRecording);
  const elapsedTime = useSampledState(() =>
    formatDuration(recorder.getElapsedMs()),
  );

  useEffect(
    () =>
      recorder.store.subscribe((state, previousState) => {
        if (state.error === null || previousState.error !== null) return;
        showNotice({
          tone: 'warning',
          message:
            'Recording stopped. Your storage may be full. The mix is saved up to that point.',
          actions: [
            { label: 'Open', onPress: () => navigation.navigate('Recordings') },
          ],
        });
      }),
    [recorder, navigation, showNotice],
  );

  async function stopRecording() {
    await recorder.stop();
    if (recorder.store.getState().error !== null) return;
    showNotice({
      tone: 'success',
      message: 'Mix saved to Recordings',
      actions: [
        { label: 'Open', onPress: () => navigation.navigate('Recordings') },
      ],
    });
  }

  return (
    <Frame>
      {isRecording ? (
        <Pad
          label="Stop recording"
          variant="tinted"
          color="error"
          text={elapsedTime}
          textVariant="value"
          onPress={stopRecording}
        >
          <Blink periodMs={1600}>
            <StopSymbol />
          </Blink>
        </Pad>
      ) : (
        <Pad label="Record" variant="plain" onPress={() => recorder.start()}>
          <Row $gap={5}>
            <RecordSymbol />
            <ConsoleText variant="label" color="error">
              REC
            </ConsoleText>
          </Row>
        </Pad>
      )}
    </Frame>
  );
}
