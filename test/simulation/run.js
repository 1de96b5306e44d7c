/** Drives the app's controllers on 8 phones against the real server. See docs/sync.md. */
import {
  setImmediate as yieldToEventLoop,
  setTimeout as sleep,
} from 'timers/promises';
import { syncRecords } from '../../src/Controller/SyncController';
import { buildProject, buildTemplate } from '../factories';
import { connectAs, startTeamFactory } from '../realServer';
import { ACTIONS, moveLostProjectWork } from './actions';
import { syncBacklog } from './backlog';
import {
  checkPhone,
  checkServer,
  createApprovalCheck,
  createServerMirror,
} from './checks';
import { TEMPLATE_FIELDS } from './editActions';
import { createFaultyNetwork } from './faultyNetwork';
import { createLedger } from './ledger';
import { createPhone } from './phone';
import { createRandom } from './random';
import { LOG_PATH, SERVER_ENV, startServerCluster } from './serverCluster';

const SEED = Number(process.env.SEED ?? 1);
const STEP_COUNT = Number(process.env.STEP_COUNT ?? 1500);
const MAX_ROUND_STEP_COUNT = 10000;
const APPROVAL_CHECK_INTERVAL_MS = 500;
const PHONE_USER_KEYS = [
  'admin',
  'manager',
  'manager',
  'technician',
  'technician',
  'technician',
  'secondTechnician',
  'secondTechnician',
];

const createWorld = async () => {
  const cluster = await startServerCluster();
  const serverUrl = cluster.servers[0].url;
  const teamFactory = startTeamFactory(SERVER_ENV);
  const team = await teamFactory.createTeam();
  teamFactory.stop();
  const template = buildTemplate({ fields: TEMPLATE_FIELDS });
  const memberIds = Object.values(team).map(user => user.id);
  const projects = [1, 2, 3].map(() => buildProject({ memberIds }));
  await (
    await connectAs(serverUrl, team.admin)
  ).pushRecords([template, ...projects]);

  const random = createRandom(SEED);
  const ledger = createLedger();
  const network = createFaultyNetwork({
    servers: cluster.servers,
    random,
    ledger,
  });
  const phones = [];
  for (const key of PHONE_USER_KEYS) {
    phones.push(await createPhone({ user: team[key], network, serverUrl }));
  }
  const openMirror = async user =>
    createServerMirror((await connectAs(serverUrl, user)).client);
  return {
    cluster,
    team,
    template,
    projects,
    random,
    ledger,
    network,
    phones,
    openMirror,
  };
};

/** Runs random actions on all phones until editCount edits are saved, with every fault enabled. */
const runPhase = async (world, editCount) => {
  const { cluster, ledger, network, random } = world;
  const targetCount = ledger.savedTokens.size + editCount;
  const restartEditCount =
    ledger.savedTokens.size + random.drawInteger(editCount);
  const isRunning = () => ledger.savedTokens.size < targetCount;
  const checkApprovals = createApprovalCheck(
    await world.openMirror(world.team.admin),
    ledger,
  );

  const runPhone = async phone => {
    while (isRunning()) {
      await phone.runAction(() => random.pickItem(ACTIONS)(phone, world));
      await yieldToEventLoop();
    }
    await phone.restartApp();
  };
  const watchApprovals = async () => {
    while (isRunning()) {
      await checkApprovals();
      await sleep(APPROVAL_CHECK_INTERVAL_MS);
    }
  };
  const restartServer = async () => {
    while (ledger.savedTokens.size < restartEditCount) {
      await sleep(10);
    }
    // The checks use the first process, so the second is the one that is killed.
    await cluster.servers[1].killAndRestart();
    ledger.countEvent('server restarts');
  };

  network.hasFaults = true;
  await Promise.all([
    ...world.phones.map(runPhone),
    watchApprovals(),
    restartServer(),
  ]);
  network.hasFaults = false;
  await checkApprovals();
};

const syncAllPhones = ({ phones }) =>
  Promise.all(phones.map(phone => syncRecords(phone.session)));

const checkConvergence = async world => {
  await syncAllPhones(world);
  await syncAllPhones(world);
  for (const phone of world.phones) {
    await moveLostProjectWork(phone, world);
  }
  await syncAllPhones(world);
  await syncAllPhones(world);
  for (const phone of world.phones) {
    const mirror = await world.openMirror(phone.user);
    await mirror.refreshRecords();
    await checkPhone(phone, mirror.records, world.ledger);
    if (phone.user.role === 'admin') {
      checkServer(mirror.records, world.ledger);
    }
  }
};

/** The server loses the middle phase of each round, and the phones must give it back. */
const runRound = async (world, editCount) => {
  const phaseEditCount = Math.ceil(editCount / 3);
  await runPhase(world, phaseEditCount);
  world.cluster.createBackup();
  await runPhase(world, phaseEditCount);
  // Only what some phone has pulled can come back. The other seven are behind.
  await syncRecords(world.phones[0].session);
  world.cluster.restoreBackup();
  world.ledger.countEvent('restored backups');
  await runPhase(world, phaseEditCount);
  await checkConvergence(world);
};

const printReport = ({
  savedTokens,
  withdrawnTokens,
  approvedIds,
  eventCounts,
  failures,
}) => {
  console.table({
    'edits saved': savedTokens.size,
    'edits in drafts that a user deleted': withdrawnTokens.size,
    'surveys approved': approvedIds.size,
    ...eventCounts,
  });
  for (const [kind, descriptions] of Object.entries(failures)) {
    console.log(
      `${descriptions.size} ${kind}`,
      ...[...descriptions].slice(0, 5),
    );
  }
};

const main = async () => {
  if (
    ![SEED, STEP_COUNT].every(value => Number.isInteger(value) && value > 0)
  ) {
    throw new Error('SEED and STEP_COUNT must be positive integers');
  }
  console.log(`SEED=${SEED} STEP_COUNT=${STEP_COUNT}; server log: ${LOG_PATH}`);
  const world = await createWorld();
  const { savedTokens, failures } = world.ledger;
  const hasFailures = () =>
    Object.values(failures).some(descriptions => descriptions.size > 0);
  await syncAllPhones(world);
  while (savedTokens.size < STEP_COUNT && !hasFailures()) {
    await runRound(
      world,
      Math.min(MAX_ROUND_STEP_COUNT, STEP_COUNT - savedTokens.size),
    );
    console.log(`${savedTokens.size} edits checked`);
  }
  await syncBacklog(world);
  await checkConvergence(world);
  printReport(world.ledger);
  process.exit(hasFailures() ? 1 : 0);
};

['SIGINT', 'SIGTERM'].forEach(signal =>
  process.on(signal, () => process.exit(1)),
);
main().catch(error => {
  console.error(error.stack);
  process.exit(1);
});
