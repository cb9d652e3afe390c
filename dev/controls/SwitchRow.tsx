import { useStore } from 'zustand';

import type { PreviewSwitches } from '../fakes/previewSwitches';
import { switchStore, updateSwitches } from '../fakes/switchStore';

interface SwitchRowProps<Name extends keyof PreviewSwitches> {
  name: Name;
  title: string;
  description: string;
  valuesByLabel: Record<string, PreviewSwitches[Name]>;
}

export function SwitchRow<Name extends keyof PreviewSwitches>({
  name,
  title,
  description,
  valuesByLabel,
}: SwitchRowProps<Name>) {
  const selectedValue = useStore(switchStore, (switches) => switches[name]);

  return (
    <div className="row">
      <div>
        <h3>{title}</h3>
        <p>{description}</p>
      </div>
      <div className="options" role="radiogroup" aria-label={title}>
        {Object.entries(valuesByLabel).map(([label, value]) => (
          <label key={label}>
            <input
              type="radio"
              name={name}
              checked={value === selectedValue}
              onChange={() => updateSwitches({ [name]: value })}
            />
            {label}
          </label>
        ))}
      </div>
    </div>
  );
}
