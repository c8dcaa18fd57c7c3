import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { GuardedStack } from './GuardedStack';
import { OfflineFrame } from './OfflineFrame';
import { ToastHost } from './ToastHost';
import { AccountProvider } from '@/contexts/AccountContext';
import { CacheProvider } from '@/contexts/CacheProvider';
import { useTheme } from '@/hooks/useTheme';

export function RootLayout() {
  const { colors, dark } = useTheme();
  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.page, primary: colors.accent } }}>
      <StatusBar style="auto" />
      <AccountProvider>
        <CacheProvider>
          <OfflineFrame>
            <GuardedStack />
            <ToastHost />
          </OfflineFrame>
        </CacheProvider>
      </AccountProvider>
    </ThemeProvider>
  );
}
