import { Fragment } from 'react';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Divider, Panel } from '../../theme/layout';
import { ACKNOWLEDGEMENTS } from './acknowledgements';

export function AcknowledgementsScreen() {
  return (
    <Screen title="Acknowledgements">
      <Text color="textSecondary">
        Splitwax is built on the work of these people and projects.
      </Text>
      {ACKNOWLEDGEMENTS.map(({ title, entries }) => (
        <Section key={title} title={title}>
          <Panel>
            {entries.map((entry, index) => (
              <Fragment key={entry.title}>
                {index > 0 && <Divider />}
                <ListRow {...entry} />
              </Fragment>
            ))}
          </Panel>
        </Section>
      ))}
    </Screen>
  );
}
