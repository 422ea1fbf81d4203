import { useEffect, useState } from 'react';
import { Button } from '../../src/components/Button';
import { EmptyState } from '../../src/components/EmptyState';
import { ProgressBar } from '../../src/components/ProgressBar';
import { Screen } from '../../src/components/Screen';
import type { FakeAd } from '../fakes/FakeAdService';

export function FakeAdView({ title, durationSec, close }: FakeAd) {
  const [elapsedSec, setElapsedSec] = useState(0);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (elapsedSec + 1 === durationSec) close(true);
      else setElapsedSec(elapsedSec + 1);
    }, 1000);
    return () => clearTimeout(timer);
  }, [elapsedSec, durationSec, close]);

  return (
    <Screen>
      <EmptyState
        icon="television-play"
        title={title}
        message={`Ends in ${durationSec - elapsedSec} s`}
      >
        <ProgressBar label={title} progress={elapsedSec / durationSec} />
        <Button label="Close ad" onPress={() => close(false)} />
      </EmptyState>
    </Screen>
  );
}
