import { Button } from '../../components/Button';
import { usePlatform } from '../../contexts/AppServicesContext';
import type { IdentityProvider } from '../../services/platform/IdentityProvider';
import { Column } from '../../theme/layout';

const PROVIDER_LABELS = {
  apple: 'Continue with Apple',
  google: 'Continue with Google',
};

interface PlatformButtonsProps {
  disabled: boolean;
  onPress(provider: IdentityProvider): void;
}

export function PlatformButtons({ disabled, onPress }: PlatformButtonsProps) {
  const { identityProviders } = usePlatform();
  return (
    <Column>
      {identityProviders.map(provider => (
        <Button
          key={provider.name}
          icon={provider.name}
          label={PROVIDER_LABELS[provider.name]}
          disabled={disabled}
          onPress={() => onPress(provider)}
        />
      ))}
    </Column>
  );
}
