import {createFakeClock} from '../../dev/standIns/createFakeClock';
import {createFakeStorage} from '../../dev/standIns/createFakeStorage';
import {createPersistence} from '../../src/services/storage/createPersistence';

/** The real persistence with its stand-ins. Passing the same `entries` again simulates a restart. */
export function createTestPersistence(entries = new Map()) {
  const clock = createFakeClock('2027-07-15T10:00:00Z');
  const storage = createFakeStorage(entries);
  return {clock, storage, persistence: createPersistence({storage, clock})};
}
