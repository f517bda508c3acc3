import {
  StackActions,
  useNavigation,
  useRoute,
} from "@react-navigation/native";

/** Goes back to where the chat was opened. One that an address opened, as after a reload, leads to the thread list. */
export function useLeaveChat(): () => void {
  const navigation = useNavigation();
  const { path } = useRoute();
  return () =>
    navigation.dispatch(
      path
        ? StackActions.popTo("Tabs", { screen: "Mentor" })
        : StackActions.pop(),
    );
}
