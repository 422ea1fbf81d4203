import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { CREDIT_ICON } from '../../components/CreditBalance';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SessionExpiredBanner } from '../../components/SessionExpiredBanner';
import { useAppServices } from '../../contexts/AppServicesContext';
import { useConfirm } from '../../contexts/OverlayContext';
import { formatCount } from '../../formatting/values';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routes';
import { Divider, Panel } from '../../theme/layout';
import { PlanPanel } from './PlanPanel';

const THEME_OPTIONS = [
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
] as const;

const CHEVRON = <Icon name="chevron-right" color="textSecondary" />;

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { session, settingsStore } = useAppServices();
  const { themeName } = useStore(settingsStore);
  const { credits } = useCurrentUser();
  const isOnline = useIsOnline();
  const confirm = useConfirm();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message:
        'Your downloads and recordings stay on this phone for the next time you sign in.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await session.signOut();
  }

  return (
    <Screen title="Account">
      <SessionExpiredBanner />
      {!isOnline && (
        <Banner
          tone="offline"
          message="You are offline, so these details may be out of date."
        />
      )}
      <PlanPanel onUpgrade={() => navigation.navigate('Store')} />
      <Section title="Credits">
        <Panel>
          <ListRow
            icon={CREDIT_ICON}
            iconColor="warning"
            title={formatCount(credits, 'credit')}
            detail="Get more in the Store"
            accessory={CHEVRON}
            onPress={() => navigation.navigate('Store')}
          />
          <Divider />
          <ListRow
            icon="history"
            title="Credit history"
            accessory={CHEVRON}
            onPress={() => navigation.navigate('CreditHistory')}
          />
        </Panel>
      </Section>
      <Section title="Theme">
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={themeName}
          onChange={name => settingsStore.setState({ themeName: name })}
        />
      </Section>
      <Panel>
        <ListRow
          icon="heart-outline"
          title="Acknowledgements"
          accessory={CHEVRON}
          onPress={() => navigation.navigate('Acknowledgements')}
        />
        <Divider />
        <ListRow icon="logout" title="Sign out" onPress={confirmSignOut} />
        <Divider />
        <ListRow
          icon="trash-can-outline"
          color="error"
          title="Delete account"
          accessory={CHEVRON}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Panel>
    </Screen>
  );
}
