import { FakeKeyValueStore } from '../../../dev/fakes/FakeKeyValueStore';
import { deleteAccount } from './deleteAccount';

it("removes the account's keys and ends the session when its files cannot be erased", async () => {
  const keyValueStore = new FakeKeyValueStore();
  keyValueStore.setItem('accounts/first/purchases', '{}');
  keyValueStore.setItem('settings', '{}');
  const session = { end: jest.fn() };
  const library = { eraseLocalData: () => Promise.reject(new Error('EIO')) };

  await expect(
    deleteAccount(
      {
        apiClient: { sendRequest: jest.fn() },
        platform: { keyValueStore },
        session,
      },
      { accountPath: 'accounts/first', library, dispose() {} },
    ),
  ).rejects.toThrow('EIO');

  expect(keyValueStore.getKeys()).toEqual(['settings']);
  expect(session.end).toHaveBeenCalled();
});
