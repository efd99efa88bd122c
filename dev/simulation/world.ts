import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import type { Backend, BackendUser } from '@/dev/simulation/backend';
import { FaultInjector } from '@/dev/simulation/fault-injector';
import { FaultyNetwork } from '@/dev/simulation/faulty-network';
import { Ledger } from '@/dev/simulation/ledger';
import { SeededRandom } from '@/dev/simulation/random';
import { type Environment, SimulatedDevice } from '@/dev/simulation/simulated-device';

const ID_SUFFIX_LENGTH = 12;

export type SimulatedUsers = [owner: BackendUser, ...members: BackendUser[]];

export interface World extends Environment {
  householdId: string;
  /** The first device's user stays an owner. */
  devices: [SimulatedDevice, ...SimulatedDevice[]];
  ledger: Ledger;
  /** Errors thrown by user actions, which run without being awaited. */
  actionErrors: unknown[];
  generateId(): string;
}

/** The ids are unique across runs on one database, and sort the same way in every run. */
function createIdGenerator(): () => string {
  const prefix = randomUUID().slice(0, -ID_SUFFIX_LENGTH);
  let idCount = 0;
  return () => prefix + String(++idCount).padStart(ID_SUFFIX_LENGTH, '0');
}

export async function createWorld(
  backend: Backend,
  [owner, ...members]: SimulatedUsers,
  seed: number,
): Promise<World> {
  const generateId = createIdGenerator();
  const householdId = generateId();
  await owner.apiClient.createHousehold({ id: householdId, name: 'Burrow', timeZone: 'UTC' });
  for (const member of members) {
    const { code } = await owner.apiClient.createInvite(householdId, { role: 'caregiver' });
    await member.apiClient.joinHousehold(code);
  }

  const random = new SeededRandom(seed);
  const faults = new FaultInjector(random);
  const ledger = new Ledger();
  const network = new FaultyNetwork(backend, random, faults, (request, response) =>
    ledger.recordResponse(request, response),
  );
  const environment = { backend, network, faults, random };
  const createDevice = (user: BackendUser): SimulatedDevice =>
    new SimulatedDevice(user, environment);
  return {
    ...environment,
    householdId,
    devices: [createDevice(owner), ...members.map(createDevice)],
    ledger,
    actionErrors: [],
    generateId,
  };
}

/** Lets every engine run until it waits for the network or a timer. */
export function flushMicrotasks(): Promise<void> {
  return setImmediate();
}

export async function deliverAllMessages({ network }: World): Promise<void> {
  await flushMicrotasks();
  while (network.exchanges.length > 0) {
    await network.deliverMessage();
    await flushMicrotasks();
  }
}

export function advanceTime({ backend, devices }: World, durationMs: number): void {
  backend.advanceTime(durationMs);
  for (const device of devices) device.advanceTimers(durationMs);
}

export async function syncAllDevices(world: World): Promise<void> {
  await flushMicrotasks();
  for (const device of world.devices) void device.engine.syncHousehold(world.householdId);
  await deliverAllMessages(world);
}
