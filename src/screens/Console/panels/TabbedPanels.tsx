import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { useConsole } from '../ConsoleContext';
import { PanelContent, PanelFrame, PANELS } from './PanelContent';
import { PANEL_NAMES } from './panelNames';
import { PanelTab } from './PanelTab';
import { usePanelActivity } from './usePanelActivity';

const TabList = styled.View`
  flex-direction: row;
`;

export function TabbedPanels() {
  const { store } = useConsole();
  const selectedPanel = useStore(store, state => state.selectedPanel);
  const activity = usePanelActivity();
  return (
    <PanelFrame>
      <TabList role="tablist">
        {PANEL_NAMES.map(name => (
          <PanelTab
            key={name}
            title={PANELS[name].title}
            isSelected={name === selectedPanel}
            hasActiveControl={activity[name]}
            onSelect={() => store.setState({ selectedPanel: name })}
          />
        ))}
      </TabList>
      <PanelContent name={selectedPanel} />
    </PanelFrame>
  );
}
