import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

type OnValueChange = (event: unknown, picked: Date) => void;

const mockPicker: { onValueChange?: OnValueChange } = {};

jest.mock('@react-native-community/datetimepicker', () => {
  const show = ({ onValueChange }: { onValueChange: OnValueChange }) => {
    mockPicker.onValueChange = onValueChange;
    return null;
  };
  return { __esModule: true, default: show, DateTimePickerAndroid: { open: show } };
});

/** Answers the open date or time picker. iOS shows it in a sheet with a Done button; Android, in its own dialog. */
export async function pickDateTime(picked: Date) {
  const done = Platform.OS === 'ios' ? await screen.findByRole('button', { name: 'Done' }) : undefined;
  await act(async () => mockPicker.onValueChange?.({}, picked));
  if (done) fireEvent.press(done);
}
