import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect } from 'react';
import { CouncilPickerScreen } from '../screens/CouncilPickerScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { guardTaps } from './guardTaps';
import { keepUntilSignIn, SIGN_IN_PATH, useHeldLinks } from './links';
import { stackOptions, useContainerProps } from './useContainerProps';

const Stack = createStackNavigator();

// This only writes the browser's address. Incoming links are held for later, in links.js.
const linking = {
  prefixes: [],
  filter: () => false,
  config: { screens: { SignIn: SIGN_IN_PATH, CouncilPicker: 'councils' } },
};

function SignInFromLink() {
  const mail = useHeldLinks((held) => held.mail);
  return <SignInScreen key={`${mail?.email} ${mail?.code}`} link={mail} />;
}

/** @param {{ choosingCouncil: boolean }} props */
export function SignedOutNavigator({ choosingCouncil }) {
  const name = choosingCouncil ? 'CouncilPicker' : 'SignIn';
  const path = useHeldLinks((held) => held.path);
  useEffect(() => {
    if (path) keepUntilSignIn(path);
  }, [path]);

  return (
    <NavigationContainer
      linking={linking}
      initialState={{ routes: [{ name }] }}
      {...useContainerProps()}
    >
      <Stack.Navigator screenOptions={stackOptions} layout={guardTaps}>
        <Stack.Screen
          name={name}
          component={choosingCouncil ? CouncilPickerScreen : SignInFromLink}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
