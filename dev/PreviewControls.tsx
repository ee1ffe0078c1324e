import type { ReactNode } from 'react';
import type { PreviewOptions } from './previewOptions';
import { SCENARIO_NAMES, SCENARIOS } from './scenarios';

const FONT_SCALES = [1, 1.3, 1.6, 2];

export function PreviewControls({
  options,
}: {
  options: PreviewOptions;
}): ReactNode {
  return (
    <>
      <h1>Preview</h1>
      <nav aria-label="Scenarios">
        <a href="/" aria-current={options.scenario === undefined}>
          This browser’s data
        </a>
        {SCENARIO_NAMES.map(name => (
          <a
            key={name}
            href={`?scenario=${name}`}
            aria-current={options.scenario === name}
          >
            {SCENARIOS[name].label}
          </a>
        ))}
      </nav>
      <form>
        <input type="hidden" name="scenario" value={options.scenario ?? ''} />
        <label>
          Date
          <input type="date" name="date" defaultValue={options.date} />
        </label>
        <label>
          Text scale
          <select name="fontScale" defaultValue={options.fontScale}>
            {FONT_SCALES.map(fontScale => (
              <option key={fontScale}>{fontScale}</option>
            ))}
          </select>
        </label>
        <button>Apply</button>
      </form>
    </>
  );
}
