import { CONTRACT_CASES } from '../test/contract/contractCases';
import { createContractContext } from '../test/contract/createContractContext';
import { connectAs } from '../test/realServer';
import { API_URL } from './environment';
import { expect, test as base } from './fixtures';

// The cases of a worker share one organization, and each has a project of its own.
const test = base.extend({
  connections: [
    async ({ teamFactory }, provide) => {
      const connections = {};
      for (const [key, user] of Object.entries(
        await teamFactory.createTeam(),
      )) {
        connections[key] = await connectAs(API_URL, user);
      }
      await provide(connections);
    },
    { scope: 'worker' },
  ],
});

for (const [title, runCase] of CONTRACT_CASES) {
  test(`the real server ${title}`, async ({ connections }) =>
    runCase(await createContractContext(connections, expect)));
}
