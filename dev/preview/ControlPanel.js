import {useObservable} from '../../src/hooks/useObservable';
import {formatIsoDate} from '../../src/utils/dates';
import {formatClockTime} from '../../src/utils/format';
import {PanelCheckbox, PanelSection, PanelSelect} from './panelControls';

const CLOCK_RATES = [0, 1, 10, 60];

export const ControlPanel = ({
  simulator,
  onRideSample,
  onRestart,
  onErase,
  onRotate,
}) => {
  const {clock} = simulator.devices;
  const controls = useObservable(simulator.controls);
  const {time, speedMph} = useObservable(simulator.telemetry);

  const bindControl = name => ({
    value: controls[name],
    onChange: value => simulator.setControls({[name]: value}),
  });

  const setClock = event => {
    event.preventDefault();
    const timeOfDay = event.target.elements.timeOfDay.value;
    clock.setTime(
      new Date(
        `${formatIsoDate(new Date(clock.now()))}T${timeOfDay}`,
      ).getTime(),
    );
  };

  return (
    <>
      <PanelSection title="Preview">
        <button className="primary" onClick={onRideSample}>
          Ride a sample event
        </button>
        <div className="row">
          <button onClick={onRotate}>Rotate</button>
          <button onClick={onRestart}>Restart</button>
          <button onClick={onErase}>Erase data</button>
        </div>
      </PanelSection>
      <PanelSection title="Phone clock" value={formatClockTime(time)}>
        <div className="row">
          {CLOCK_RATES.map(clockRate => (
            <button
              key={clockRate}
              aria-pressed={clockRate === controls.clockRate}
              onClick={() => simulator.setControls({clockRate})}
            >
              {clockRate === 0 ? 'Pause' : `${clockRate}×`}
            </button>
          ))}
        </div>
        <form className="row" onSubmit={setClock}>
          <input
            name="timeOfDay"
            aria-label="Time of day"
            type="time"
            step="1"
            defaultValue="08:59:45"
            required
          />
          <button>Set clock</button>
        </form>
      </PanelSection>
      <PanelSection title="Motorcycle" value={`${Math.round(speedMph)} mph`}>
        <input
          type="range"
          aria-label="Speed"
          max="60"
          value={controls.isHoldingPace ? speedMph : controls.speedMph}
          onChange={event =>
            simulator.setControls({
              speedMph: Number(event.target.value),
              isHoldingPace: false,
            })
          }
        />
        <PanelCheckbox
          label="Hold the sheet’s pace"
          {...bindControl('isHoldingPace')}
        />
      </PanelSection>
      <PanelSection title="Signals and permissions">
        <PanelCheckbox label="GPS signal" {...bindControl('hasGps')} />
        <PanelCheckbox label="Sensor in range" {...bindControl('hasSensor')} />
        <PanelSelect
          label="Location"
          options={['granted', 'approximate', 'denied', 'off']}
          {...bindControl('locationAccess')}
        />
        <PanelSelect
          label="Bluetooth"
          options={['on', 'denied', 'off']}
          {...bindControl('bluetoothState')}
        />
      </PanelSection>
    </>
  );
};
