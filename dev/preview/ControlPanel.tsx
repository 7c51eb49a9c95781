import {millisecondsInDay} from 'date-fns/constants';
import {useEffect, useState, type ReactElement} from 'react';
import {testLogins} from '../sampleData/testLogins';
import {NumberControl, SelectControl} from './controls';
import type {DeviceState} from './deviceState';
import {LocationControls} from './LocationControls';
import type {PreviewDevice} from './PreviewDevice';

/** Controls the simulated phone from outside the app's tree. */
export function ControlPanel({device}: {device: PreviewDevice}): ReactElement {
  const [state, setState] = useState(() => device.getState());
  useEffect(() => {
    const readState = (): void => setState(device.getState());
    device.addEventListener('change', readState);
    return () => device.removeEventListener('change', readState);
  }, [device]);

  const {clock, lifecycle, notifier} = device.fakes;
  const update = (changes: Partial<DeviceState>): void =>
    void device.update(changes);

  return (
    <>
      <fieldset>
        <legend>Test logins</legend>
        {Object.values(testLogins).map(({loginId, password}) => (
          <code key={loginId}>{`${loginId} / ${password}`}</code>
        ))}
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <label>
          Online
          <input
            type="checkbox"
            checked={state.isOnline}
            onChange={event => update({isOnline: event.target.checked})}
          />
        </label>
        <NumberControl
          label="Days from now"
          value={state.clockOffsetMs / millisecondsInDay}
          onChange={dayCount =>
            update({clockOffsetMs: Math.round(dayCount * millisecondsInDay)})
          }
        />
        <p>{clock.getNow().toDateString()}</p>
        <button onClick={() => lifecycle.emitForeground()}>
          Bring the app to the foreground
        </button>
        <SelectControl
          label="Provider sign-in"
          value={state.identityOutcome}
          options={['authorized', 'cancelled', 'refused', 'unconfigured']}
          onChange={identityOutcome => update({identityOutcome})}
        />
        <SelectControl
          label="Banner"
          value={state.bannerMode}
          options={['creative', 'none', 'failure']}
          onChange={bannerMode => update({bannerMode})}
        />
      </fieldset>
      <LocationControls state={state} onChange={update} />
      <fieldset>
        <legend>Notifications</legend>
        <SelectControl
          label="Permission"
          value={state.notificationPermission}
          options={['undetermined', 'granted', 'denied']}
          onChange={notificationPermission => update({notificationPermission})}
        />
        <SelectControl
          label="Prompt answer"
          value={state.notificationPromptAnswer}
          options={['granted', 'denied']}
          onChange={notificationPromptAnswer =>
            update({notificationPromptAnswer})
          }
        />
        <ul>
          {notifier.shownNotifications.map(({title, body}, index) => (
            <li key={index}>
              <b>{title}</b> {body}
            </li>
          ))}
        </ul>
      </fieldset>
    </>
  );
}
