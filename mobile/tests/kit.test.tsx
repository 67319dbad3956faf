import { zodResolver } from '@hookform/resolvers/zod';
import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { DateField } from '@/components/ui/form/DateField';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { SelectField } from '@/components/ui/form/SelectField';
import { TextField } from '@/components/ui/form/TextField';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { UiProviders } from '@/components/ui/UiProviders';
import { formatRelativeDay, formatTimeRange } from '@/lib/dates';
import { pickDateTime } from './fakes/dateTimePicker';

const schema = z.object({
  name: z.string().min(1, 'Enter a name'),
  grade: z.number().nullable(),
  born: z.string().nullable(),
});

function openForm(onSave: (values: unknown) => unknown) {
  function Form() {
    const form = useForm({
      resolver: zodResolver(schema),
      defaultValues: { name: '', grade: null, born: null },
    });
    return (
      <FormScreen form={form} title="New student" onSave={onSave}>
        <TextField control={form.control} name="name" label="Name" />
        <SelectField
          control={form.control}
          name="grade"
          label="Grade"
          options={[{ value: 9, label: 'Ninth' }]}
        />
        <DateField control={form.control} name="born" label="Born" />
      </FormScreen>
    );
  }
  renderRouter({
    _layout: () => (
      <UiProviders>
        <Stack screenOptions={{ headerShown: false }} />
      </UiProviders>
    ),
    index: () => <Text>Start</Text>,
    form: Form,
  });
  jest.useRealTimers();
  act(() => router.push('/form'));
}

const press = async (name: string | RegExp, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};

test('a form shows its errors, then saves what was typed and picked', async () => {
  const onSave = jest.fn(() => router.back());
  openForm(onSave);
  await press('Save');
  expect(await screen.findByText('Enter a name')).toBeTruthy();

  fireEvent.changeText(screen.getByLabelText('Name'), 'Ava');
  await press(/^Grade/);
  await press('Ninth', 'radio');
  await press(/^Born/);
  await pickDateTime(new Date(2012, 1, 29, 23, 30));
  await press('Save');

  expect(onSave.mock.calls).toEqual([[{ name: 'Ava', grade: 9, born: '2012-02-29' }]]);
  await waitFor(() => expect(screen).toHavePathname('/'));
});

test('a refused save keeps the text, and leaving then asks first', async () => {
  openForm(() => Promise.reject(Object.assign(new Error('That name is taken'), { field: 'name' })));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ava');
  await press('Save');
  expect(await screen.findByText('That name is taken')).toBeTruthy();

  await press('Back');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Ava')).toBeTruthy();

  await press('Back');
  await press('Discard');
  await waitFor(() => expect(screen).toHavePathname('/'));
});

test('data stays on screen when its refresh fails', () => {
  const query = { data: 'Ava', error: new Error('No signal'), refetch: jest.fn() };
  renderRouter({ index: () => <QueryState query={query}>{(name) => <Text>{name}</Text>}</QueryState> });
  expect(screen.getByText('Ava')).toBeTruthy();
  expect(screen.queryByText('Retry')).toBeNull();
});

test("times are shown in the ministry's zone", () => {
  expect(formatTimeRange('2026-10-15T00:00:00Z', '2026-10-15T01:30:00Z', 'America/Chicago')).toBe(
    '7:00 PM – 8:30 PM',
  );
  expect(formatTimeRange('2026-10-17T01:00:00Z', '2026-10-17T12:00:00Z', 'America/Chicago')).toBe(
    '8:00 PM – Sat, Oct 17, 7:00 AM',
  );
});

test.each([
  ['2026-10-14', 'Today'],
  ['2026-10-11', '3 days ago'],
  ['2026-10-07', 'Oct 7'],
  ['2025-10-14', 'Oct 14, 2025'],
])('%s reads as %s', (day, words) => {
  expect(formatRelativeDay(day, '2026-10-14')).toBe(words);
});
