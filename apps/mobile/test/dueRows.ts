import { screen } from '@testing-library/react-native';

/** The accessibility labels of Juniper's due rows, in screen order. */
export function listDueRows() {
  return screen.queryAllByRole('button', { name: / · Juniper, / }).map((row) => row.props.accessibilityLabel);
}
