import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { Button } from '../../src/components/Button';
import { DialogCard } from '../../src/components/DialogCard';
import { Section } from '../../src/components/Section';
import { Row } from '../../src/theme/layout';
import {
  OUTCOME_OPTIONS,
  type ControlName,
  type ControlStore,
} from './controlStore';

const CONTROL_NAMES: ControlName[] = ['billing', 'ads', 'jobs', 'network'];

const Options = styled(Row)`
  flex-wrap: wrap;
`;

export function ControlPanel({ store }: { store: ControlStore }) {
  const outcomes = useStore(store);
  const closePanel = () => store.setState({ isPanelOpen: false });
  return (
    <DialogCard title="Development controls" onClose={closePanel}>
      {CONTROL_NAMES.map(name => (
        <Section key={name} title={name}>
          <Options>
            {OUTCOME_OPTIONS[name].map(outcome => (
              <Button
                key={outcome}
                label={outcome}
                aria-label={`${name}: ${outcome}`}
                variant={outcomes[name] === outcome ? 'primary' : 'neutral'}
                onPress={() => store.setState({ [name]: outcome })}
              />
            ))}
          </Options>
        </Section>
      ))}
      <Button variant="accent" label="Done" onPress={closePanel} />
    </DialogCard>
  );
}
