import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns a function that goes back to the screen before the first one whose parameters name a deleted record. */
export function useCloseRecordScreens(): (recordId: string) => void {
  const navigation = useNavigation();
  return (recordId) => {
    const routes = navigation.getState()?.routes ?? [];
    const index = routes.findIndex(({ params = {} }) => Object.values(params).includes(recordId));
    if (index > 0) navigation.dispatch(StackActions.pop(routes.length - index));
  };
}
