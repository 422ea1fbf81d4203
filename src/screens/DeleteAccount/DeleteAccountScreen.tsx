import { useMutation } from '@tanstack/react-query';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CREDIT_ICON } from '../../components/CreditBalance';
import { ListRow } from '../../components/ListRow';
import { NeedsConnectionBanner } from '../../components/NeedsConnectionBanner';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { useAppServices } from '../../contexts/AppServicesContext';
import { useConfirm, useToast } from '../../contexts/OverlayContext';
import { getErrorMessage } from '../../formatting/errorMessages';
import { formatCount } from '../../formatting/values';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { deleteAccount } from '../../services/account/deleteAccount';
import { Divider, Panel } from '../../theme/layout';

export function DeleteAccountScreen() {
  const appServices = useAppServices();
  const accountServices = useAccountServices();
  const { email, credits, premium } = useCurrentUser();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const showToast = useToast();
  const deletion = useMutation({
    mutationFn: () => deleteAccount(appServices, accountServices),
    onSuccess: () => showToast('Your account was deleted.', 'success'),
  });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen
      title="Delete account"
      footer={
        <>
          <NeedsConnectionBanner />
          {isOnline && deletion.isError && (
            <Banner tone="error" message={getErrorMessage(deletion.error)} />
          )}
          <Button
            variant="danger"
            label="Delete my account"
            disabled={!isOnline}
            isLoading={deletion.isPending}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <Text>
        Deleting {email} permanently removes all of this, from this phone and
        from Splitwax:
      </Text>
      <Panel>
        <ListRow
          icon="music-box-multiple-outline"
          title="Imported and generated tracks"
          detail="Tracks still in progress are cancelled"
        />
        <Divider />
        <ListRow icon="flag-outline" title="Marks and beat grids" />
        <Divider />
        <ListRow icon="record-circle-outline" title="Recorded mixes" />
        <Divider />
        <ListRow
          icon={CREDIT_ICON}
          title={`${formatCount(credits, 'credit')} and your unlocks`}
        />
      </Panel>
      {premium && (
        <Banner
          tone="warning"
          message="This does not cancel Premium. Cancel it in your phone’s subscription settings first."
        />
      )}
    </Screen>
  );
}
