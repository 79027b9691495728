import {offsetCoordinates} from '@townbell/domain/geo/coordinates';

import {AngleSlider, Button, Card} from './controls';
import type {TownStatus} from './townStatus';
import type {PhoneProps} from './usePhoneFrame';

const COORDINATE_INPUTS = [
  {name: 'lat', 'aria-label': 'Latitude', min: -90, max: 90},
  {name: 'lon', 'aria-label': 'Longitude', min: -180, max: 180},
] as const;

function getPresets({center, boundingBox}: TownStatus) {
  const northEdge = {lat: boundingBox.north, lon: center.lon};
  return [
    ['Centre', center],
    ['1 km east', offsetCoordinates(center, {eastM: 1000})],
    ['Out of town', offsetCoordinates(northEdge, {northM: 10_000})],
    ['No signal', null],
  ] as const;
}

export function PositionCard({
  phone,
  state: {settings},
  town,
}: PhoneProps & {town: TownStatus | null}) {
  const submitPosition = (form: FormData) =>
    phone.updateSettings({
      position: {lat: Number(form.get('lat')), lon: Number(form.get('lon'))},
    });

  return (
    <Card icon="navigate" title="Position and compass">
      <div className="buttons">
        {town &&
          getPresets(town).map(([label, position]) => (
            <Button
              key={label}
              label={label}
              onClick={() => phone.updateSettings({position})}
            />
          ))}
      </div>
      <form
        className="row"
        key={JSON.stringify(settings.position)}
        action={submitPosition}>
        {COORDINATE_INPUTS.map(input => (
          <input
            key={input.name}
            {...input}
            type="number"
            step="any"
            required
            placeholder={input['aria-label']}
            defaultValue={settings.position?.[input.name].toFixed(5)}
          />
        ))}
        <button type="submit">Move</button>
      </form>
      <AngleSlider
        label="Heading"
        valueDeg={settings.headingDeg}
        min={0}
        max={359}
        onChange={headingDeg => phone.updateSettings({headingDeg})}
      />
      <AngleSlider
        label="Pitch"
        valueDeg={settings.pitchDeg}
        min={-45}
        max={45}
        onChange={pitchDeg => phone.updateSettings({pitchDeg})}
      />
    </Card>
  );
}
