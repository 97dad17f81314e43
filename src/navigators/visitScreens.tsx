import { SignInScreen } from '../screens/signIn/SignInScreen';
import { ScanScreen } from '../screens/survey/ScanScreen';
import { StampSheetScreen } from '../screens/survey/StampSheetScreen';
import { SurveyGameScreen } from '../screens/survey/SurveyGameScreen';
import { Stack } from './stack';

export const visitScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Scan" component={ScanScreen} />
    <Stack.Screen name="SurveyGame" component={SurveyGameScreen} />
    <Stack.Screen name="Stamps" component={StampSheetScreen} />
  </Stack.Group>
);
