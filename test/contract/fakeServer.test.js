import axios from 'axios';
import logins from '../../dev/logins.json';
import { createTestOrg } from '../createTestOrg';
import { CONTRACT_CASES } from './contractCases';
import { createContractContext } from './createContractContext';

const connectUsers = async server => {
  const connections = {};
  for (const [key, { email }] of Object.entries(logins.users)) {
    const client = axios.create({ adapter: server.httpAdapter });
    const { data } = await client.post('/auth/login', {
      email,
      password: logins.password,
    });
    client.defaults.headers.Authorization = `Bearer ${data.accessToken}`;
    connections[key] = { client, user: data.user };
  }
  return connections;
};

test.each(CONTRACT_CASES)('the fake server %s', async (title, runCase) => {
  const connections = await connectUsers(createTestOrg().server);

  await runCase(await createContractContext(connections, expect));
});
