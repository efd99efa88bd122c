import { HOUR_MS } from '@/constants/durations';
import { addCount } from '@/dev/simulation/fault-injector';
import type { SimulatedDevice } from '@/dev/simulation/simulated-device';
import {
  type ActionContext,
  createLog,
  createRabbit,
  createReminder,
  createReminderEvent,
  deleteRecord,
  editRecord,
  retryRejectedWrite,
} from '@/dev/simulation/user-actions';
import { advanceTime, flushMicrotasks, type World } from '@/dev/simulation/world';

const MAX_STEP_DURATION_MS = 400;

type Step = (world: World, device: SimulatedDevice) => Promise<void> | void;

/** The action is not awaited, because it never settles when the app crashes during it. */
export function startAction(
  world: World,
  device: SimulatedDevice,
  runAction: (context: ActionContext) => Promise<void>,
): void {
  const { engine } = device;
  if (engine.store.getState().account)
    runAction({ ...world, device, engine }).catch((error) => world.actionErrors.push(error));
}

function createActionStep(runAction: (context: ActionContext) => Promise<void>): Step {
  return (world, device) => startAction(world, device, runAction);
}

async function changeRole(
  { devices: [ownerDevice], householdId, random, faults }: World,
  device: SimulatedDevice,
): Promise<void> {
  if (device === ownerDevice) return;
  const role = random.drawItem(['owner', 'owner', 'caregiver', 'viewer']);
  await ownerDevice.user.apiClient.updateMember(householdId, device.user.userId, { role });
  addCount(faults.counts, 'roleChange');
}

async function skipHours(world: World): Promise<void> {
  await flushMicrotasks();
  advanceTime(world, world.random.drawInteger(1, 6) * HOUR_MS);
}

const WEIGHTED_STEPS: [weight: number, step: Step][] = [
  [140, ({ network }) => network.deliverMessage()],
  [2, createActionStep(createRabbit)],
  [8, createActionStep(createLog)],
  [4, createActionStep(createReminder)],
  [7, createActionStep(createReminderEvent)],
  [14, createActionStep(editRecord)],
  [4, createActionStep(deleteRecord)],
  [2, createActionStep(retryRejectedWrite)],
  [3, (_world, device) => void device.engine.syncAll()],
  [10, (_world, device) => device.recoverApp()],
  [1, (_world, device) => device.restartApp()],
  [4, ({ random }, device) => void (device.isOnline = random.drawBoolean(0.7))],
  [3, changeRole],
  [2, skipHours],
];
const STEPS = WEIGHTED_STEPS.flatMap(([weight, step]) => Array<Step>(weight).fill(step));

export async function runRandomStep(world: World): Promise<void> {
  const { random, devices } = world;
  await random.drawItem(STEPS)?.(world, random.drawItem(devices));
  // Without a flush, the next step races with the work that this one started.
  if (random.drawBoolean(0.3)) return;
  await flushMicrotasks();
  advanceTime(world, random.drawInteger(10, MAX_STEP_DURATION_MS));
}
