import { createProfile } from '@/dev/scenarios/sampleData';
import { LIMITS } from '@/domain/limits';
import { createServicesAt, launchStore } from '@/test/createTestStore';

const FIELDS = { name: 'Teddy', category: 'basics', quantity: '' };

it('refuses a custom item beyond LIMITS.customItemCount', async () => {
  const customItems = Array.from(
    { length: LIMITS.customItemCount - 1 },
    (_, index) => ({ id: `custom-${index}`, ...FIELDS })
  );
  const store = await launchStore(createServicesAt(), {
    profile: createProfile(),
    customItems,
  });
  const { addCustomItem } = store.getState();

  const results = await Promise.all([
    addCustomItem(FIELDS),
    addCustomItem(FIELDS),
  ]);

  expect(results).toEqual([true, false]);
  expect(store.getState().tables.customItems).toHaveLength(
    LIMITS.customItemCount
  );
});
