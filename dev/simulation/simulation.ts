import assert from 'node:assert/strict';

import { type Backend, createInMemoryBackend, signUpUser } from '@/dev/simulation/backend';
import { addCount, type Counts } from '@/dev/simulation/fault-injector';
import {
  assertAppliedOnce,
  assertConverged,
  downloadServerRecords,
  requireOutcome,
} from '@/dev/simulation/invariants';
import { runRandomStep, startAction } from '@/dev/simulation/steps';
import { createRabbit } from '@/dev/simulation/user-actions';
import {
  advanceTime,
  createWorld,
  deliverAllMessages,
  type SimulatedUsers,
  syncAllDevices,
  type World,
} from '@/dev/simulation/world';
import { MAX_RETRY_DELAY_MS } from '@/lib/sync/backoff';

const STEP_COUNT = 250;
// Small pages make most pulls span several requests.
const SYNC_PAGE_SIZE = 5;

async function addFirstRabbits(world: World): Promise<void> {
  await syncAllDevices(world);
  startAction(world, world.devices[0], createRabbit);
  startAction(world, world.devices[0], createRabbit);
  await deliverAllMessages(world);
  await syncAllDevices(world);
}

/** Requests no sync: the engines' own retry timers must empty the queues. */
async function drainQueues(world: World): Promise<void> {
  await deliverAllMessages(world);
  for (const device of world.devices) {
    device.isOnline = true;
    device.recoverApp();
  }
  advanceTime(world, MAX_RETRY_DELAY_MS);
  await deliverAllMessages(world);
  for (const { engine } of world.devices)
    assert.equal(engine.store.getState().pendingWriteCount, 0, 'A queue did not drain');
}

async function verifyOutcomes({
  devices,
  householdId,
  ledger,
  actionErrors,
}: World): Promise<Counts> {
  assert.ifError(actionErrors[0]);
  const serverRecords = await downloadServerRecords(devices[0].user.apiClient, householdId);
  for (const { engine } of devices) await assertConverged(engine, householdId, serverRecords);
  assertAppliedOnce(ledger, serverRecords);

  const outcomeCounts: Counts = {};
  for (const entry of ledger.entries) {
    if (entry.isConfirmed)
      addCount(outcomeCounts, `write ${requireOutcome(ledger, entry, serverRecords)}`);
  }
  return outcomeCounts;
}

export function signUpUsers(backend: Backend): Promise<SimulatedUsers> {
  return Promise.all([signUpUser(backend), signUpUser(backend), signUpUser(backend)]);
}

/** Throws when an invariant fails. Returns the counts of injected faults and of write outcomes. */
export async function runSimulation(
  backend: Backend,
  users: SimulatedUsers,
  seed: number,
): Promise<Counts> {
  const world = await createWorld(backend, users, seed);
  await addFirstRabbits(world);

  world.faults.isEnabled = true;
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) await runRandomStep(world);
  world.faults.isEnabled = false;

  await drainQueues(world);
  await syncAllDevices(world);
  await verifyOutcomes(world);

  // A restart checks what is stored instead of what is in memory.
  for (const device of world.devices) device.restartApp();
  await deliverAllMessages(world);
  await syncAllDevices(world);
  return { ...world.faults.counts, ...(await verifyOutcomes(world)) };
}

export async function runInMemorySimulation(seed: number): Promise<Counts> {
  const backend = createInMemoryBackend(SYNC_PAGE_SIZE);
  return runSimulation(backend, await signUpUsers(backend), seed);
}
