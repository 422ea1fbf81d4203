import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createClient } from '../../test/support/ApiClient.js';
import { startTestServer } from '../../test/support/testServer.js';
import { waitUntil } from '../../test/support/waitUntil.js';
import { addLedgerEntry } from './ledger.js';

/** Few distinct numbers, so that receipts and idempotency keys repeat. */
const NUMBER_COUNT = 6;

const ACTIONS = {
  async purchase({ client, transactionIds }, number) {
    await client.purchaseProduct('credits_10', `${client.userId}-${number}`);
    transactionIds.add(number);
  },
  generate: ({ client }, number) =>
    client.requestGeneration({
      idempotencyKey: `key-${number}`,
      lengthSec: number % 3 ? 60 : 121,
    }),
  async retry({ client }) {
    const job = (await client.listJobs()).find(
      ({ status }) => status === 'failed',
    );
    await client.requestGeneration({ trackId: job?.trackId });
  },
  failNext: ({ server, client }) =>
    server.dispatcher.failNextJob(client.userId),
  restart: ({ server }) => server.restart(),
  finishJobs: ({ client }) =>
    waitUntil(async () => {
      const jobs = await client.listJobs();
      expect(
        jobs.filter(
          ({ status }) => status === 'queued' || status === 'running',
        ),
      ).toEqual([]);
      return jobs;
    }),
};

function sumNumbers(numbers) {
  return numbers.reduce((sum, number) => sum + number, 0);
}

async function assertBalanceMatchesLedger(client) {
  // A refund may fall between the two reads, so the ledger is compared up to some entry.
  const earlierCount = (await client.listLedgerDeltas()).length;
  const { credits } = await client.getMe();
  const deltas = await client.listLedgerDeltas();
  const sums = deltas.map((_, index) => sumNumbers(deltas.slice(0, index + 1)));
  expect(sums.slice(earlierCount - 1)).toContain(credits);
}

it('keeps the balance equal to the ledger through purchases, jobs, failures and restarts', async () => {
  const server = await startTestServer({
    environment: { AUTH_RATE_LIMIT: '1000' },
  });
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(ACTIONS)),
    fc.nat(NUMBER_COUNT - 1),
  );

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 8, maxLength: 16 }),
    async steps => {
      const client = await createClient(server, { credits: 20 });
      const state = { server, client, transactionIds: new Set() };
      for (const [action, number] of steps) {
        await ACTIONS[action](state, number);
        await assertBalanceMatchesLedger(client);
      }

      const doneJobs = (await ACTIONS.finishJobs(state)).filter(
        job => job.status === 'done',
      );
      const spentCredits = sumNumbers(
        doneJobs.map(job => (job.params.lengthSec > 120 ? 15 : 10)),
      );
      const expectedCredits =
        20 + 10 * state.transactionIds.size - spentCredits;
      expect((await client.getMe()).credits).toBe(expectedCredits);
      expect(sumNumbers(await client.listLedgerDeltas())).toBe(expectedCredits);
    },
  );

  await fc.assert(property, { seed: 20270109, numRuns: 25 });
});

it('lists only the last 500 entries', async () => {
  const server = await startTestServer();
  const client = await createClient(server);
  const { database } = server.context;
  database.transaction(() => {
    for (let delta = 1; delta <= 501; delta++) {
      addLedgerEntry(database, client.userId, { delta, reason: 'purchase' });
    }
  });

  const deltas = await client.listLedgerDeltas();

  expect(deltas).toHaveLength(500);
  expect(deltas.at(-1)).toBe(501);
});
