import { screen } from '@testing-library/react-native';

/** Returns the value that the result screen shows for the setting labelled `label`. */
export function readSetting(label: string): string {
  const row = screen.getByLabelText(new RegExp(`^${label}: .+\\. `));
  const rowLabel: string = row.props['aria-label'];
  return rowLabel.slice(label.length + 2, rowLabel.indexOf('. '));
}

/** Returns the live preview of the assistant form. */
export function readPreview(): string {
  return screen.getByText(/ · f\/.+ · ISO /).props.children;
}
