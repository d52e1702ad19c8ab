import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, useMemo } from 'react';
import { useSettings } from './state/settings_store';
import { THEMES } from './theme';

const ThemeContext = createContext(THEMES.dark);

export const useAppTheme = () => useContext(ThemeContext);

export function useStyles(createStyles) {
    const theme = useAppTheme();
    return useMemo(() => createStyles(theme), [createStyles, theme]);
}

export default function ThemeProvider({ children }) {
    const theme = useSettings((settings) => (settings.darkTheme ? THEMES.dark : THEMES.light));
    return (
        <ThemeContext value={theme}>
            <StatusBar style={theme.dark ? 'light' : 'dark'} />
            {children}
        </ThemeContext>
    );
}
