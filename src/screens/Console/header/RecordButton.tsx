import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { Blink } from '../../../components/Blink';
import { formatDuration } from '../../../formatting/values';
import { useEngine } from '../../../hooks/audio/useEngine';
import { useSampledState } from '../../../hooks/audio/useSampledState';
import { Row, TOUCH_TARGET_SIZE } from '../../../theme/layout';
import { ConsoleText } from '../controls/ConsoleText';
import { Pad } from '../controls/Pad';
import type { Notice } from '../notices/Notice';
import { useNotice } from '../notices/useNotice';

const SUCCESS_NOTICE: Notice = {
  tone: 'success',
  message: 'Mix saved to Recordings',
};
const FAILURE_NOTICE: Notice = {
  tone: 'warning',
  message:
    'Recording stopped. Your storage may be full. The mix is saved up to that point.',
};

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
  const { isRecording, error } = useStore(recorder.store);
  const elapsedTime = useSampledState(() =>
    formatDuration(recorder.getElapsedMs()),
  );

  const showRecordingNotice = useCallback(
    (notice: Notice) => {
      const onPress = () => navigation.navigate('Recordings');
      showNotice({ ...notice, actions: [{ label: 'Open', onPress }] });
    },
    [navigation, showNotice],
  );

  useEffect(() => {
    if (error === null) return;
    showRecordingNotice(FAILURE_NOTICE);
    return () => recorder.clearError();
  }, [error, recorder, showRecordingNotice]);

  async function stopRecording() {
    await recorder.stop();
    if (recorder.store.getState().error === null)
      showRecordingNotice(SUCCESS_NOTICE);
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
