import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { TabBar } from "@/navigation/tab-bar";
import { HomeScreen } from "@/screens/home/home-screen";

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: { Home: HomeScreen },
});
