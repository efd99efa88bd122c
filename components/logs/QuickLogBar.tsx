import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { LogTypeBar } from '@/components/logs/LogTypeBar';
import { QuickLogSheet } from '@/components/logs/QuickLogSheet';
import { BottomBar } from '@/components/ui/BottomBar';
import { LOG_TYPES } from '@/constants/log-types';
import type { TabParamList } from '@/hooks/navigation/routes';
import { useRabbits } from '@/hooks/rabbits/useRabbits';
import { useAppTheme } from '@/hooks/useAppTheme';
import { usePermissions } from '@/hooks/usePermissions';
import type { LogType } from '@/lib/api/types';

/** Today's log buttons. A link opens the sheet through the route's `logType`. */
export function QuickLogBar(): ReactElement | null {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Today'>>();
  const { params } = useRoute<RouteProp<TabParamList, 'Today'>>();
  const { colors } = useAppTheme();
  const { canCreate } = usePermissions();
  const { activeRabbits } = useRabbits();
  // Not a route param, because changing one renders every navigator and all of Today.
  const [pressedType, setPressedType] = useState<LogType>();
  const openType = pressedType ?? LOG_TYPES.find((type) => type === params?.logType);
  if (!canCreate('logs') || activeRabbits.length === 0) return null;

  function closeSheet(): void {
    setPressedType(undefined);
    if (params?.logType) navigation.setParams({ logType: undefined });
  }

  return (
    <BottomBar
      style={[
        styles.bar,
        { backgroundColor: colors.background, boxShadow: `0 -6px 10px -8px ${colors.insetShadow}` },
      ]}
    >
      <LogTypeBar onSelect={setPressedType} />
      {openType && (
        <QuickLogSheet rabbits={activeRabbits} initialType={openType} onClose={closeSheet} />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({ bar: { paddingTop: 3 } });
