import {BottomTabBarHeightCallbackContext} from '@react-navigation/bottom-tabs';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import {useContext} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, useWindowDimensions, View} from 'react-native';

import {AppText} from '../components/AppText';
import {Touchable} from '../components/Touchable';
import {useAppTheme} from '../themes/appTheme';
import {shadows} from '../themes/shadows';
import type {TabParamList} from '../types/navigation';
import {TabBarScrim} from './TabBarScrim';

const TAB_ICONS = {
  Today: Sun,
  Diary: BookOpen,
  Exercises: PersonStanding,
  Settings,
};
// iOS maps the tab role to no accessibility trait.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const MIN_BOTTOM_MARGIN = 12;
/** In a narrower window, a quarter of the bar would clip the longest label at large text sizes. */
const MIN_WIDTH_FOR_EQUAL_TABS = 375;

export function FloatingTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const hasEqualTabs = useWindowDimensions().width >= MIN_WIDTH_FOR_EQUAL_TABS;

  return (
    <View
      pointerEvents="box-none"
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      className="absolute inset-x-0 bottom-0 items-center px-3"
      style={{paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN)}}>
      <TabBarScrim />
      <View
        role="tablist"
        className="w-full max-w-[420px] flex-row rounded-full border p-1"
        style={[
          shadows.floating,
          {backgroundColor: colors.surface, borderColor: colors.divider},
        ]}>
        {state.routes.map((route, index) => {
          const routeName = route.name as keyof TabParamList;
          const Icon = TAB_ICONS[routeName];
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              label={t(`tabs.${routeName}`)}
              aria-selected={isSelected}
              onPress={() => {
                navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                navigation.navigate(routeName);
              }}
              className={`min-h-[52px] items-center justify-center gap-0.5 rounded-full ${hasEqualTabs ? 'flex-1' : 'grow'}`}
              style={{
                backgroundColor: isSelected
                  ? colors.primaryContainer
                  : colors.surface,
              }}>
              <Icon size={22} color={colors[color]} />
              <AppText
                variant={isSelected ? 'captionLabel' : 'caption'}
                color={color}
                isScaleCapped>
                {t(`tabs.${routeName}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
