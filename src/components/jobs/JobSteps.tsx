import styled from 'styled-components/native';
import type { JobType } from '../../api/generated/types.gen';
import type { TrackStatus, TrackStep } from '../../formatting/trackStatus';
import { Row } from '../../theme/layout';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

const STEPS: Record<JobType, { step: TrackStep; label: string }[]> = {
  separate: [
    { step: 'upload', label: 'Upload' },
    { step: 'process', label: 'Separate' },
    { step: 'download', label: 'Download' },
  ],
  generate: [
    { step: 'process', label: 'Generate' },
    { step: 'download', label: 'Download' },
  ],
};

const Step = styled.View`
  flex: 1;
  gap: 6px;
`;

interface JobStepsProps {
  type: JobType;
  status: TrackStatus;
}

/** One progress bar for each step between the request and a playable track. */
export function JobSteps({ type, status }: JobStepsProps) {
  const currentIndex = STEPS[type].findIndex(
    ({ step }) => step === status.step,
  );
  return (
    <Row $gap={4}>
      {STEPS[type].map(({ label }, index) => {
        const isCurrent = index === currentIndex;
        return (
          <Step key={label}>
            <ProgressBar
              label={label}
              progress={
                isCurrent ? status.progress : Number(index < currentIndex)
              }
              color={
                isCurrent && status.state === 'paused' ? 'warning' : 'accent'
              }
            />
            <Text
              variant="label"
              color={isCurrent ? 'text' : 'textSecondary'}
              numberOfLines={1}
              aria-hidden
            >
              {label}
            </Text>
          </Step>
        );
      })}
    </Row>
  );
}
