import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useAppTheme} from '../themes/appTheme';
import {getTintColors} from '../themes/tones';

interface IconTileProps {
  icon: LucideIcon;
  /** A category colour; defaults to the theme's primary colour. */
  colour?: string;
}

export function IconTile({icon: Icon, colour}: IconTileProps): ReactElement {
  const theme = useAppTheme();
  const {foreground, background} = colour
    ? getTintColors(colour, theme)
    : {
        foreground: theme.colors.primary,
        background: theme.colors.primaryContainer,
      };

  return (
    <View
      className="h-11 w-11 items-center justify-center rounded-tile"
      style={{backgroundColor: background}}>
      <Icon size={22} color={foreground} />
    </View>
  );
}
