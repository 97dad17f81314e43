import { later } from './later';
import { Stack } from './stack';

export const visitScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={later('SignInScreen')} />
    <Stack.Screen name="DeleteAccount" component={later('DeleteAccountScreen')} />
    <Stack.Screen name="Scan" component={later('ScanScreen')} />
    <Stack.Screen name="SurveyGame" component={later('SurveyGameScreen')} />
    <Stack.Screen name="Stamps" component={later('StampSheetScreen')} />
  </Stack.Group>
);
