import { setUpImplementation } from './arrangements';
import { describeAuthorization } from './cases/authorization';
import { describePairing } from './cases/pairing';
import { describeScans } from './cases/scans';
import { describeTickets } from './cases/tickets';
import { startMemoryImplementation, startRealImplementation } from './implementations';

describe.each([
  ['the real server', startRealImplementation],
  ['the in-memory server', startMemoryImplementation],
])('%s', (_name, startImplementation) => {
  const arrangements = setUpImplementation(startImplementation);

  describePairing(arrangements);
  describeAuthorization(arrangements);
  describeTickets(arrangements);
  describeScans(arrangements);
});
