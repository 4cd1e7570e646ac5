import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { TabBar } from "@/navigation/tab-bar";
import { AdviceScreen } from "@/screens/advice/advice-screen";
import { AutomationScreen } from "@/screens/automation/automation-screen";
import { HomeScreen } from "@/screens/home/home-screen";
import { SupportScreen } from "@/screens/support/support-screen";
import { SupportPrefetch } from "@/screens/support/use-support-queries";
import { UsageScreen } from "@/screens/usage/usage-screen";

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => (
    <>
      <SupportPrefetch />
      {children}
    </>
  ),
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Home: HomeScreen,
    Usage: UsageScreen,
    Advice: AdviceScreen,
    Automation: AutomationScreen,
    Support: SupportScreen,
  },
});
