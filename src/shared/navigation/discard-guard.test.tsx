import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@test/support/render-component';

import { Button, ConfirmationHost, Header, Screen } from '../ui';
import { useDiscardGuard } from './discard-guard';

const Stack = createNativeStackNavigator();
const containerRef = createNavigationContainerRef();

function FormPage({ route, navigation }) {
  const { disableGuard } = useDiscardGuard(route.params.isDirty);

  function saveForm() {
    disableGuard();
    navigation.goBack();
  }

  return (
    <Screen header={<Header title="Form" />}>
      <Button label="Save" onPress={saveForm} />
    </Screen>
  );
}

function renderForm(params) {
  renderComponent(
    <NavigationContainer
      ref={containerRef}
      initialState={{ routes: [{ name: 'List' }, { name: 'Form', params }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Form" component={FormPage} />
      </Stack.Navigator>
      <ConfirmationHost />
    </NavigationContainer>,
  );
}

it.each([
  ['closes an unchanged form immediately', false, ['Back'], 'List'],
  ['keeps a changed form open on Keep editing', true, ['Back', 'Keep editing'], 'Form'],
  ['closes a changed form on Discard', true, ['Back', 'Discard'], 'List'],
  ['closes a changed form immediately after disableGuard', true, ['Save'], 'List'],
])('%s', async (_title, isDirty, buttonNames, expectedRouteName) => {
  renderForm({ isDirty });

  for (const name of buttonNames)
    await userEvent.press(await screen.findByRole('button', { name }));

  expect(containerRef.getCurrentRoute().name).toBe(expectedRouteName);
});
