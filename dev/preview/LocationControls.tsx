import type {ReactElement} from 'react';
import {locationPresets} from '../fakes/locationPresets';
import {NumberControl, SelectControl} from './controls';
import type {DeviceState} from './deviceState';

interface LocationControlsProps {
  state: DeviceState;
  onChange: (changes: Partial<DeviceState>) => void;
}

const presets = Object.values(locationPresets);

export function LocationControls({
  state,
  onChange,
}: LocationControlsProps): ReactElement {
  const {latitude, longitude} = state.coordinates;
  const currentPreset = presets.find(
    preset => preset.latitude === latitude && preset.longitude === longitude,
  );
  return (
    <fieldset>
      <legend>Location</legend>
      <SelectControl
        label="Position"
        value={currentPreset?.label ?? 'Custom'}
        options={[...presets.map(preset => preset.label), 'Custom']}
        onChange={label =>
          onChange({
            coordinates:
              presets.find(preset => preset.label === label) ??
              state.coordinates,
          })
        }
      />
      <NumberControl
        label="Latitude"
        value={latitude}
        onChange={value =>
          onChange({coordinates: {latitude: value, longitude}})
        }
      />
      <NumberControl
        label="Longitude"
        value={longitude}
        onChange={value =>
          onChange({coordinates: {latitude, longitude: value}})
        }
      />
      <NumberControl
        label="Accuracy (m)"
        value={state.accuracyMeters}
        onChange={accuracyMeters => onChange({accuracyMeters})}
      />
      <SelectControl
        label="Error"
        value={state.positionError ?? 'none'}
        options={[
          'none',
          'servicesOff',
          'timeout',
          'playServicesMissing',
          'unavailable',
        ]}
        onChange={error =>
          onChange({positionError: error === 'none' ? null : error})
        }
      />
      <SelectControl
        label="Permission"
        value={state.locationPermission}
        options={['requestable', 'granted', 'blocked']}
        onChange={locationPermission => onChange({locationPermission})}
      />
      <SelectControl
        label="Prompt answer"
        value={state.locationPromptAnswer}
        options={['granted', 'requestable', 'blocked']}
        onChange={locationPromptAnswer => onChange({locationPromptAnswer})}
      />
    </fieldset>
  );
}
