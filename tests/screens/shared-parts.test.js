import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { PaperProvider, Text } from 'react-native-paper';
import { ActionButton } from '../../src/components/controls/ActionButton';
import { CouncilLogo } from '../../src/components/CouncilLogo';
import { DateTimeField } from '../../src/components/form/DateField';
import { PagedList } from '../../src/components/lists/PagedList';
import { ReasonDialog } from '../../src/components/dialogs/ReasonDialog';
import { lightTheme } from '../../src/components/theme/theme';
import { useLeaveGuard } from '../../src/components/layout/useLeaveGuard';
import { ApiFailure } from '../../src/data/http/failure';
import { RegionContext } from '../../src/i18n/format';
import { fireEvent, press, screen, type } from '../support/screens/app';

const Stack = createStackNavigator();
const paris = { timeZone: 'Europe/Paris', currency: 'EUR' };

function Themed({ children }) {
  return (
    <PaperProvider theme={lightTheme}>
      <RegionContext value={paris}>{children}</RegionContext>
    </PaperProvider>
  );
}

const show = (element) => render(element, { wrapper: Themed });

const List = () => <Text>The list</Text>;

function showOverList(Form) {
  show(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List" component={List} />
        <Stack.Screen name="Form" component={Form} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

test('a logo that fails to load leaves no broken picture', () => {
  show(<CouncilLogo name="Val-Exemple" uri="https://office.example/logo.png" />);
  fireEvent(screen.getByTestId('council-logo'), 'error', { nativeEvent: { error: 'gone' } });
  expect(screen.queryByTestId('council-logo')).toBeNull();
});

test('a reason survives a failed save and a stray Cancel', async () => {
  const onSubmit = jest.fn().mockRejectedValueOnce(new ApiFailure('offline'));
  const onDismiss = jest.fn();
  showOverList(() => (
    <ReasonDialog title="Why?" submitLabel="Send" onSubmit={onSubmit} onDismiss={onDismiss} />
  ));

  await type('Reason', ' abc  ');
  await press('Send');
  await screen.findByText('Use at least 5 characters.');
  await type('Reason', 'The gate is locked.');
  await press('Send');
  await screen.findByText('Connection needed.');
  await press('Cancel');
  await press('Keep editing');
  expect(onDismiss).not.toHaveBeenCalled();

  await press('Send');
  expect(onSubmit.mock.calls).toEqual([['The gate is locked.'], ['The gate is locked.']]);
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

describe('a screen with unsaved changes', () => {
  function Form({ navigation }) {
    const guard = useLeaveGuard(true);
    function save() {
      guard.allowLeaving();
      navigation.goBack();
    }
    return (
      <>
        <ActionButton label="Leave" onPress={navigation.goBack} />
        <ActionButton label="Save" onPress={save} />
        {guard.dialog}
      </>
    );
  }

  beforeEach(() => showOverList(Form));

  test('is left only once the person agrees', async () => {
    await press('Leave');
    await press('Keep editing');
    expect(screen.queryByText('The list')).toBeNull();
    await press('Leave');
    await press('Discard');
    expect(await screen.findByText('The list')).toBeOnTheScreen();
  });

  test('asks nothing after a save', async () => {
    await press('Save');
    expect(await screen.findByText('The list')).toBeOnTheScreen();
  });
});

test("a time picked for a summer day is the council's summer time, and can be taken back", async () => {
  const onSave = jest.fn();
  function Form() {
    const { control, handleSubmit } = useForm({ defaultValues: { dueAt: '2027-07-01' } });
    return (
      <>
        <DateTimeField control={control} name="dueAt" label="Due" />
        <ActionButton label="Save" onPress={handleSubmit(({ dueAt }) => onSave(dueAt))} />
      </>
    );
  }
  showOverList(Form);
  await press('Time, End of day');
  await press('30', 'radio');
  await press('Apply');
  await press('Save');
  expect(onSave).toHaveBeenCalledWith('2027-07-01T07:30:00.000Z');
  expect(screen.getByLabelText('Due, 1 Jul 2027')).toBeOnTheScreen();

  await press('Time, 09:30');
  await press('End of day');
  await press('Save');
  expect(onSave).toHaveBeenLastCalledWith('2027-07-01');
});

test('a list whose next page failed keeps its rows, and waits to be asked again', async () => {
  const [loadMore, refetch] = [jest.fn(), jest.fn()];
  const pages = (error) => (
    <PagedList
      list={{ items: [{ id: 'R-1' }], hasMore: true, error, loadMore, refetch }}
      renderItem={({ id }) => <Text>{id}</Text>}
    />
  );
  const reachEnd = () => act(() => fireEvent(screen.getByTestId('paged-list'), 'endReached'));
  show(pages(null));
  reachEnd();
  screen.rerender(pages(new ApiFailure('offline')));
  reachEnd();
  expect(loadMore).toHaveBeenCalledTimes(1);
  expect(screen.getByText('R-1')).toBeOnTheScreen();
  await press('Try again');
  expect(loadMore).toHaveBeenCalledTimes(2);
});
