import axios from 'axios';
import type { PlatformServices } from '../../src/services/platform/PlatformServices';
import { FakeAdService } from '../fakes/FakeAdService';
import { FakeBillingService } from '../fakes/FakeBillingService';
import { createControlStore, type Outcomes } from './controlStore';
import { simulateNetwork } from './simulateNetwork';

type BaseServices = Omit<PlatformServices, 'adService' | 'billingService'>;

async function sendJobOutcome(
  { apiUrl, tokenStore }: BaseServices,
  outcome: Outcomes['jobs'],
): Promise<void> {
  const token = await tokenStore.readToken();
  await axios.put(
    `${apiUrl}/dev/job-outcome`,
    { outcome },
    { headers: { Authorization: `Bearer ${token}` } },
  );
}

/** Adds fake billing, fake ads and the development controls to `services`. */
export function createDevelopmentServices(services: BaseServices) {
  const controlStore = createControlStore(services.keyValueStore);
  controlStore.subscribe(({ jobs }, previous) => {
    if (jobs !== previous.jobs) void sendJobOutcome(services, jobs);
  });
  return {
    ...services,
    ...simulateNetwork(services, controlStore),
    adService: new FakeAdService(controlStore),
    billingService: new FakeBillingService(
      controlStore,
      services.keyValueStore,
    ),
    controlStore,
  };
}

export type DevelopmentServices = ReturnType<typeof createDevelopmentServices>;
