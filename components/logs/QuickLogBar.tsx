import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LogTypeBar } from '@/components/logs/LogTypeBar';
import { QuickLogSheet } from '@/components/logs/QuickLogSheet';
import { BottomBar } from '@/components/ui/BottomBar';
import { LOG_TYPES } from '@/constants/log-types';
import type { TabParamList } from '@/hooks/navigation/routes';
import { useRabbits } from '@/hooks/rabbits/useRabbits';
import { useAppTheme } from '@/hooks/useAppTheme';
import { usePermissions } from '@/hooks/usePermissions';

/** Today's log buttons. The route's `logType` holds the open sheet, so a link can open it too. */
export function QuickLogBar(): ReactElement | null {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Today'>>();
  const { params } = useRoute<RouteProp<TabParamList, 'Today'>>();
  const { colors } = useAppTheme();
  const { canCreate } = usePermissions();
  const { activeRabbits } = useRabbits();
  const openType = LOG_TYPES.find((type) => type === params?.logType);
  if (!canCreate('logs') || activeRabbits.length === 0) return null;

  return (
    <BottomBar
      style={[
        styles.bar,
        { backgroundColor: colors.background, boxShadow: `0 -6px 10px -8px ${colors.insetShadow}` },
      ]}
    >
      <LogTypeBar onSelect={(logType) => navigation.setParams({ logType })} />
      {openType && (
        <QuickLogSheet
          rabbits={activeRabbits}
          initialType={openType}
          onClose={() => navigation.setParams({ logType: undefined })}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({ bar: { paddingTop: 3 } });
