import { Fragment } from 'react';
import styled from 'styled-components/native';
import { Button, type ButtonProps } from '../../components/Button';
import { CREDIT_ICON } from '../../components/CreditBalance';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatCount } from '../../formatting/values';
import { SHORT_TRACK_CREDIT_COST } from '../../models/generationCost';
import type { Product } from '../../services/platform/BillingService';
import { Divider, Panel } from '../../theme/layout';

const PriceButton = styled(Button)`
  min-width: 96px;
  min-height: 44px;
`;

interface CreditPacksProps {
  products: Product[];
  getButtonState(product: Product): Partial<ButtonProps>;
}

export function CreditPacks({ products, getButtonState }: CreditPacksProps) {
  const packs = products.filter(product => product.type === 'credits');
  return (
    <Section title="Credits for generating tracks">
      <Panel>
        {packs.map((pack, index) => {
          const title = formatCount(pack.creditCount, 'credit');
          const trackCount = Math.floor(
            pack.creditCount / SHORT_TRACK_CREDIT_COST,
          );
          return (
            <Fragment key={pack.id}>
              {index > 0 && <Divider />}
              <ListRow
                icon={CREDIT_ICON}
                iconColor="warning"
                title={title}
                detail={`Up to ${formatCount(trackCount, 'track')}`}
                accessory={
                  <PriceButton
                    variant="accent"
                    label={pack.priceText}
                    aria-label={`Buy ${title} for ${pack.priceText}`}
                    {...getButtonState(pack)}
                  />
                }
              />
            </Fragment>
          );
        })}
      </Panel>
    </Section>
  );
}
