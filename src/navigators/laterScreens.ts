// Every screen but the chart list, which opens first, and the view for the stylist, which must never wait.
export { ChartCameraScreen } from '../screens/charts/ChartCameraScreen';
export { ChartEditorScreen } from '../screens/charts/ChartEditorScreen';
export { ModelPickerScreen } from '../screens/charts/ModelPickerScreen';
export { ForecastScreen } from '../screens/forecast/ForecastScreen';
export { DeleteAccountScreen } from '../screens/me/DeleteAccountScreen';
export { MeScreen } from '../screens/me/MeScreen';
export { SignInScreen } from '../screens/signIn/SignInScreen';
export { StoreDetailScreen } from '../screens/stores/StoreDetailScreen';
export { ScanScreen } from '../screens/survey/ScanScreen';
export { StampSheetScreen } from '../screens/survey/StampSheetScreen';
export { SurveyGameScreen } from '../screens/survey/SurveyGameScreen';
export { SurveyHomeScreen } from '../screens/survey/SurveyHomeScreen';
export { MapTabs } from './MapTabs';
