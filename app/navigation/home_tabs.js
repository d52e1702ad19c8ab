import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Compose from '../pages/compose/compose';
import NotesList from '../pages/notes/notes_list';
import OpenLink from '../pages/open/open_link';
import SettingsPage from '../pages/settings/settings_page';
import { hideWhenCovered } from './screen_layout';
import TabBar from './tab_bar';

const Tabs = createBottomTabNavigator();

export default function HomeTabs() {
    return (
        <Tabs.Navigator
            tabBar={(props) => <TabBar {...props} />}
            screenLayout={hideWhenCovered}
            screenOptions={{ headerShown: false }}
        >
            <Tabs.Screen name="notes" component={NotesList} />
            <Tabs.Screen name="new" component={Compose} />
            <Tabs.Screen name="open" component={OpenLink} />
            <Tabs.Screen name="settings" component={SettingsPage} />
        </Tabs.Navigator>
    );
}
