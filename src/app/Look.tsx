import '@/theme/global.css';

import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/Icon';
import { PAPER_THEMES } from '@/theme/libraryThemes';
import { SchemeContext } from '@/theme/usePalette';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

/** Gives all below it the light or dark look that the system asks for. */
export function Look({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext value={scheme}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <PaperProvider theme={PAPER_THEMES[scheme]} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </SafeAreaProvider>
    </SchemeContext>
  );
}
