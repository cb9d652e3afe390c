import { TEST_MEMBERS } from '../catalog/testMembers';
import { SwitchRow } from './SwitchRow';

export function ControlsPage() {
  return (
    <main>
      <h1>Preview controls</h1>
      <p>
        Changes apply at once to{' '}
        <a href="/" target="otodana-preview">
          the preview
        </a>{' '}
        in this browser, and are remembered.
      </p>
      <h2>Phone</h2>
      <PhoneSwitches />
      <h2>Test logins</h2>
      <TestLogins />
    </main>
  );
}

function PhoneSwitches() {
  return (
    <div className="card">
      <SwitchRow
        name="connection"
        title="Connection"
        description="On cellular, downloads wait while Wi-Fi only is on."
        valuesByLabel={{ 'Wi-Fi': 'wifi', Cellular: 'cellular', Offline: 'offline' }}
      />
      <SwitchRow
        name="downloadSpeed"
        title="Download speed"
        description="A slow download takes 40 seconds a track."
        valuesByLabel={{ Full: 'full', Slow: 'slow' }}
      />
      <SwitchRow
        name="isStorageFull"
        title="Storage"
        description="When it is full, no file can be written."
        valuesByLabel={{ Available: false, Full: true }}
      />
      <SwitchRow
        name="musicPermission"
        title="Music access"
        description="Once it is blocked, the app cannot ask again."
        valuesByLabel={{
          'Not asked': 'undetermined',
          Allowed: 'granted',
          Denied: 'denied',
          Blocked: 'blocked',
        }}
      />
      <SwitchRow
        name="extraDeviceTrackCount"
        title="Extra device tracks"
        description="Generated tracks for trying a large library."
        valuesByLabel={{ None: 0, '1,000': 1_000, '5,000': 5_000, '20,000': 20_000 }}
      />
      <SwitchRow
        name="fontScale"
        title="Text size"
        description="A change reloads the preview."
        valuesByLabel={{ '100%': 1, '130%': 1.3, '200%': 2 }}
      />
      <SwitchRow
        name="isLaunchFailing"
        title="Launch"
        description="Applies when the preview is next loaded."
        valuesByLabel={{ Succeeds: false, Fails: true }}
      />
    </div>
  );
}

function TestLogins() {
  return (
    <div className="card">
      {TEST_MEMBERS.map(({ displayName, description, email, password }) => (
        <div key={email} className="row">
          <div>
            <h3>{displayName}</h3>
            <p>{description}</p>
          </div>
          <code>{email}</code>
          <code>{password}</code>
        </div>
      ))}
    </div>
  );
}
