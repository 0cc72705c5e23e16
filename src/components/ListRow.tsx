import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import compact from 'lodash/compact';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {useAppTheme} from '../themes/appTheme';
import type {ColorRole} from '../themes/palettes';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A plain icon before the title; use `leading` for a tile or a ring. */
  icon?: LucideIcon;
  leading?: ReactNode;
  badge?: ReactNode;
  /** A value or a separate control; replaces the chevron. */
  trailing?: ReactNode;
  /** Applies to `title` and `icon`. */
  color?: ColorRole;
  onPress?: () => void;
  /** Defaults to `title` and `subtitle`. */
  accessibilityLabel?: string;
}

const ROW_CLASSES =
  '-mx-2 min-h-14 flex-1 flex-row items-center gap-3 rounded-tile px-2 py-1.5';

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  badge,
  trailing,
  color,
  onPress,
  accessibilityLabel = compact([title, subtitle]).join(', '),
}: ListRowProps): ReactElement {
  const {colors} = useAppTheme();
  const content = (
    <>
      {leading}
      {Icon && (
        <View>
          <Icon size={22} color={colors[color ?? 'primary']} />
        </View>
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <AppText
            variant={Icon ? 'body' : 'label'}
            color={color}
            className="max-w-full shrink">
            {title}
          </AppText>
          {badge}
        </View>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
    </>
  );

  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Touchable
          label={accessibilityLabel}
          onPress={onPress}
          className={ROW_CLASSES}>
          {content}
          {trailing === undefined && (
            <View>
              <ChevronRight size={20} color={colors.textSecondary} />
            </View>
          )}
        </Touchable>
      ) : (
        <View accessible className={ROW_CLASSES}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}
