import {createDevice, launchDevice} from '../../../test/store/devices';
import {selectAppStage} from '../app/selectors';
import {
  acceptDisclaimer,
  confirmEligible,
  finishGoalsSetup,
  markNotSuitable,
} from './onboardingThunks';
import {selectNeedsCrisisAdvice} from './selectors';

const user = {eligibleAt: null, disclaimerAcceptedAt: null};

it('persists each onboarding stage without the network', async () => {
  const device = await createDevice({user});
  const stages = [selectAppStage(device.getState())];

  for (const createAction of [
    confirmEligible,
    acceptDisclaimer,
    finishGoalsSetup,
  ]) {
    await device.dispatch(createAction());
    stages.push(
      selectAppStage((await launchDevice(device.adapters)).getState()),
    );
  }

  expect(stages).toEqual(['eligibility', 'disclaimer', 'goalsSetup', 'ready']);
});

it('stays not suitable after a restart, with the crisis advice shown', async () => {
  const device = await createDevice({user});
  await device.dispatch(markNotSuitable({needsCrisisAdvice: false}));

  const state = (await launchDevice(device.adapters)).getState();

  expect(selectAppStage(state)).toBe('notSuitable');
  expect(selectNeedsCrisisAdvice(state)).toBe(true);
});

it('stores the same values whichever answer disqualified the user', async () => {
  const first = await createDevice({user});
  const second = await createDevice({user});

  await first.dispatch(markNotSuitable({needsCrisisAdvice: true}));
  await second.dispatch(markNotSuitable({needsCrisisAdvice: false}));

  expect(first.adapters.storage.values).toEqual(second.adapters.storage.values);
});
