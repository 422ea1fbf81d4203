import { SvgXml } from 'react-native-svg';
import styled from 'styled-components/native';
import { Banner } from '../../components/Banner';
import { Button, type ButtonProps } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatDate } from '../../formatting/values';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { Column, Fill, Panel, Row } from '../../theme/layout';
import { LOGO_SVG } from '../../theme/logo';

const BENEFITS = [
  { icon: 'infinity', color: 'vocal', text: 'Unlimited separations' },
  { icon: 'lock-open-outline', color: 'drums', text: 'Every curated track' },
  { icon: 'advertisements-off', color: 'melody', text: 'No ads' },
] as const;

const Card = styled(Panel)`
  border-width: 2px;
  border-color: ${({ theme }) => theme.colors.accent};
`;

interface PremiumCardProps {
  priceText: string;
  buttonState: Partial<ButtonProps>;
}

export function PremiumCard({ priceText, buttonState }: PremiumCardProps) {
  const { premium, premiumUntil } = useCurrentUser();
  return (
    <Card $padding={16} $gap={16}>
      <Row>
        <Fill>
          <Column>
            <Text variant="display" role="heading">
              Premium
            </Text>
            {BENEFITS.map(({ icon, color, text }) => (
              <Row key={icon} $gap={10}>
                <Icon name={icon} color={color} size={22} />
                <Fill>
                  <Text>{text}</Text>
                </Fill>
              </Row>
            ))}
          </Column>
        </Fill>
        <SvgXml xml={LOGO_SVG} width={88} height={88} />
      </Row>
      {premium && premiumUntil ? (
        <Banner
          tone="success"
          message={`Active until ${formatDate(premiumUntil)}`}
        />
      ) : (
        <Column>
          <Button
            variant="primary"
            label={`Subscribe for ${priceText} a month`}
            {...buttonState}
          />
          <Text variant="caption" color="textSecondary" align="center">
            Renews monthly. Cancel any time in your phone’s subscription
            settings.
          </Text>
        </Column>
      )}
    </Card>
  );
}
